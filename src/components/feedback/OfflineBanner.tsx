import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { createThemedStyles, radii, spacing } from '@/theme';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="inverseOnSurface" />
      <Text variant="control" color="inverseOnSurface" maxFontSizeMultiplier={1.4}>
        {t('common.offline')}
      </Text>
      <Text
        variant="caption"
        color="inverseOnSurface"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.hint}
      >
        {t('common.offlineHint')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radii.field,
    backgroundColor: colors.inverseSurface,
  },
  hint: { flex: 1, opacity: 0.8 },
}));
