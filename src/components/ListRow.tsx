import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, createThemedStyles, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Shown in place of the chevron. It may hold controls only if the row has no `onPress`. */
  trailing?: ReactNode;
  color?: ColorName;
  hasDivider?: boolean;
  onPress?(): void;
}

/** An unboxed row above a hairline. */
export function ListRow({ title, subtitle, icon, leading, trailing, color, hasDivider = true, onPress }: ListRowProps) {
  const styles = useStyles();
  const rowStyle = [styles.row, hasDivider && styles.divider];
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={color ?? 'primary'} />)}
      <View style={styles.labels}>
        <Text variant="label" color={color} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      ) : (
        trailing
      )}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: spacing.md,
  },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.outlineVariant },
  labels: { flex: 1 },
}));
