import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useBottomPadding } from '@/hooks/useBottomPadding';
import { createThemedStyles, spacing } from '@/theme';

/** Holds a screen's main action, above the home indicator or the keyboard. */
export function BottomBar({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding(spacing.md);
  return <View style={[styles.bar, { paddingBottom }, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
