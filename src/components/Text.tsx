import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, textStyles, type TextVariant, useAppTheme } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'onSurface', align, style, ...props }: TextProps) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
