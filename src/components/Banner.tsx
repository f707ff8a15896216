import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: 'info' | 'warning';
  action?: { label: string; onPress(): void };
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted panel with one sentence and at most one action. */
export function Banner({ icon, message, tone = 'info', action, trailing, style }: BannerProps) {
  const styles = useStyles();
  const isWarning = tone === 'warning';
  return (
    <View role={isWarning ? 'alert' : undefined} style={[styles.banner, isWarning && styles.warning, style]}>
      <Icon name={icon} size={20} color={isWarning ? 'tertiary' : 'primary'} />
      <Text style={styles.message}>{message}</Text>
      {action && <Button {...action} variant="text" isCompact style={styles.action} />}
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.primaryContainer,
  },
  warning: { backgroundColor: colors.tertiaryContainer },
  message: { flex: 1, paddingVertical: 14, fontSize: 14, lineHeight: 20 },
  action: { marginHorizontal: -spacing.lg, maxWidth: '45%' },
}));
