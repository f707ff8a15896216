import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '@/api/generated/limits';
import { Text } from '@/components/Text';
import { createThemedStyles, fonts, radii, spacing } from '@/theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One input under a row of cells. It has no maxLength, which would cut a pasted `047 593` before the space is removed. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, index === code.length && styles.activeCell, isInvalid && styles.invalidCell]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.digit}>
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.codeLabel')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  digit: { fontFamily: fonts.sansMedium },
  // iOS ignores touches on a view whose opacity is below 0.01, and paste needs them.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, color: 'transparent' },
}));
