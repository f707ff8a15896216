import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Text } from '@/components/Text';
import { countCharacters } from '@/lib/text';
import { createThemedStyles, getSelectionColors, radii, spacing, textStyles, useAppTheme } from '@/theme';

import { FieldMessage } from './FieldMessage';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Hides the visible label where the context already names the field. Screen readers still get it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter near the limit. Longer text is kept, so that a paste loses nothing. */
  characterLimit?: number;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
}

const COUNTER_THRESHOLD = 0.8;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  characterLimit,
  leading,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const theme = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = characterLimit ? countCharacters(inputProps.value?.trim() ?? '') : 0;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="control" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        {leading}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={theme.colors.onSurfaceVariant}
          {...getSelectionColors(theme)}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
      <FieldMessage hint={hint} error={error} />
      {characterLimit !== undefined && characterCount >= characterLimit * COUNTER_THRESHOLD && (
        <Text variant="caption" align="right" color={characterCount > characterLimit ? 'error' : 'onSurfaceVariant'}>
          {characterCount} / {characterLimit}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    fontFamily: textStyles.input.fontFamily,
    fontSize: textStyles.input.fontSize,
    color: colors.onSurface,
  },
  multilineInput: { minHeight: 128, paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
}));
