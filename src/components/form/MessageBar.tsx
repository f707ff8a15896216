import { type Ref, useEffect, useState } from 'react';
import { ActivityIndicator, type TextInput, View } from 'react-native';

import { describeError } from '@/api/errors';
import { MAX_SHORT_TEXT_CHARACTERS } from '@/api/generated/limits';
import { Icon } from '@/components/Icon';
import { BottomBar } from '@/components/layout/BottomBar';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createThemedStyles, radii, spacing, useAppTheme } from '@/theme';

import { TextField } from './TextField';
import { createTextSchema } from './textSchema';

const CONTROL_HEIGHT = 46;
const messageSchema = createTextSchema(MAX_SHORT_TEXT_CHARACTERS);

interface MessageBarProps {
  /** Names the field, and is its placeholder. */
  label: string;
  sendLabel: string;
  /** Receives the trimmed text. A rejection is shown at the field, so give its mutation `meta.isErrorInline`. */
  onSend(text: string): Promise<unknown>;
  onDirtyChange?(isDirty: boolean): void;
  inputRef?: Ref<TextInput>;
}

/** The input at the bottom of a thread. As the last child of a `Screen`, it stays above the keyboard. */
export function MessageBar({ label, sendLabel, onSend, onDirtyChange, inputRef }: MessageBarProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [isSending, setIsSending] = useState(false);
  const isDirty = text.trim() !== '';

  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);

  const sendMessage = async () => {
    const result = messageSchema.safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (!result.success) return;
    setIsSending(true);
    try {
      await onSend(result.data);
      // Keeps what was typed while the request was in flight.
      setText((currentText) => (currentText.startsWith(text) ? currentText.slice(text.length) : currentText));
    } catch (sendError) {
      setError(describeError(sendError));
    }
    setIsSending(false);
  };

  return (
    <BottomBar style={styles.bar}>
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          multiline
          isLabelHidden
          maxFontSizeMultiplier={1.3}
          label={label}
          placeholder={label}
          value={text}
          error={error}
          characterLimit={MAX_SHORT_TEXT_CHARACTERS}
          onChangeText={(newText) => {
            setText(newText);
            setError(undefined);
          }}
          style={[styles.input, text === '' && styles.emptyInput]}
        />
      </View>
      <Touchable
        aria-label={sendLabel}
        aria-busy={isSending}
        disabled={!isDirty || isSending || !isOnline}
        onPress={() => void sendMessage()}
        style={styles.sendButton}
      >
        {isSending ? <ActivityIndicator color={colors.onPrimary} /> : <Icon name="arrow-up" color="onPrimary" />}
      </Touchable>
    </BottomBar>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'flex-start' },
  field: { flex: 1 },
  input: { minHeight: CONTROL_HEIGHT - 2, maxHeight: 132, paddingTop: 11, paddingBottom: spacing.sm },
  emptyInput: { height: CONTROL_HEIGHT - 2 },
  sendButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
