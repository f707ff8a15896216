import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { PostalAddress } from '@/api/generated/types.gen';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAddressLines } from '@/features/goods/address';
import { useRecentAddresses } from '@/features/goods/queries';
import { createThemedStyles, radii, spacing } from '@/theme';

export function RecentAddresses({ onSelect }: { onSelect(address: PostalAddress): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: addresses = [] } = useRecentAddresses();
  if (addresses.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="onSurfaceVariant">
        {t('goods.address.recent')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {addresses.map((address, index) => (
          <Touchable key={index} onPress={() => onSelect(address)} style={styles.card}>
            <Text variant="control" color="primary" numberOfLines={1}>
              {address.name}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
              {formatAddressLines(address).slice(0, 2).join('\n')}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm, paddingBottom: spacing.xs },
  strip: { marginHorizontal: -spacing.gutter },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  card: {
    minWidth: 130,
    maxWidth: 220,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.primaryContainer,
  },
}));
