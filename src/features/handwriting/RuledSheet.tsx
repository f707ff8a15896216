import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { lightTheme, radii, shadows, spacing } from '@/theme';

import type { Size } from './strokes';

const LINE_SPACING = 72;

// Paper stays light in the dark theme, so that ink is readable.
const { colors } = lightTheme;

interface RuledSheetProps {
  height: number;
  hint: string | null;
  onResize(size: Size): void;
  children: ReactNode;
}

export function RuledSheet({ height, hint, onResize, children }: RuledSheetProps) {
  return (
    <View
      style={styles.sheet}
      onLayout={({ nativeEvent: { layout } }) => onResize({ width: layout.width, height: layout.height })}
    >
      {Array.from({ length: Math.floor((height - spacing.gutter) / LINE_SPACING) }, (_, index) => (
        <View key={index} style={[styles.line, { top: (index + 1) * LINE_SPACING }]} />
      ))}
      {hint && (
        <Text variant="script" maxFontSizeMultiplier={1.2} style={styles.hint}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    marginHorizontal: spacing.md,
    marginBottom: spacing.lg,
    borderRadius: radii.paper,
    backgroundColor: colors.surface,
    boxShadow: shadows.paper,
  },
  line: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.outlineVariant },
  hint: {
    marginTop: 2 * LINE_SPACING - spacing.xl,
    marginHorizontal: spacing.gutter,
    color: colors.onSurfaceVariant,
    userSelect: 'none',
  },
});
