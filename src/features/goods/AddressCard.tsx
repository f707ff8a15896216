import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostalAddress } from '@/api/generated/types.gen';
import { AirmailStripe } from '@/components/artwork/AirmailStripe';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { createThemedStyles, radii, shadows, spacing } from '@/theme';

import { formatAddressLines } from './address';

/** An address as it would look on an airmail envelope. */
export function AddressCard({ address, onEdit }: { address: PostalAddress; onEdit?(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <AirmailStripe />
      <View style={styles.row}>
        <View style={styles.lines}>
          <Text variant="script" color="primary">
            {address.name}
          </Text>
          <Text color="onSurfaceVariant">{[...formatAddressLines(address), address.phone].join('\n').trim()}</Text>
        </View>
        {onEdit && (
          <Button
            label={t('common.edit')}
            accessibilityLabel={t('goods.address.edit')}
            variant="text"
            isCompact
            onPress={onEdit}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.paper, backgroundColor: colors.surface, boxShadow: shadows.paper },
  row: { flexDirection: 'row', alignItems: 'flex-start', padding: spacing.sm },
  lines: { flex: 1, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
}));
