import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, textStyles, type TextVariant, useAppTheme } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const MAX_FONT_SCALE = 2;
// Large type grows less than body text, so that a word still fits on a line.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { numeral: 1.2, display: 1.4, title: 1.7 };

export function Text({ variant = 'body', color = 'onSurface', align, style, ...props }: TextProps) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
