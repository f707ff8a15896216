import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatBadgeCount } from '@/api/badgeCount';
import { Text } from '@/components/Text';
import { createThemedStyles, radii } from '@/theme';

export function UnreadBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unread = formatBadgeCount(count);
  return (
    <View accessible aria-label={t('rooms.unread', { unread })} style={styles.badge}>
      <Text variant="tabLabel" color="onTertiary" align="center" maxFontSizeMultiplier={1.4}>
        {unread}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: colors.tertiary,
  },
}));
