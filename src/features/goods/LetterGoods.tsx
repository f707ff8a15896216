import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GiftSummary, LetterSummary, OrderDetail } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { MediaImage } from '@/features/media/MediaImage';
import { getOrderStatus } from '@/features/orders/timeline';
import { ORDER_ICONS } from '@/features/payments/paymentStatus';
import { useLetterAttachments, useLetterOrders } from '@/features/payments/queries';
import { createThemedStyles, radii, shadows, spacing } from '@/theme';

import { getGiftDescription, getGiftName } from './giftText';

/** The gift and printed copy of a letter, never with a price. The sender also sees where each one is. */
export function LetterGoods({ letter }: { letter: LetterSummary }) {
  const { t } = useTranslation();
  const { data: attachments } = useLetterAttachments(letter.id);
  return (
    <>
      {attachments?.gift && <GiftCard gift={attachments.gift} />}
      {letter.isSent ? (
        <ShipmentBanners letterId={letter.id} />
      ) : (
        attachments?.hasPrintedCopy && <Banner icon={ORDER_ICONS.physical} message={t('goods.letter.printedCopy')} />
      )}
    </>
  );
}

function GiftCard({ gift }: { gift: GiftSummary }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <MediaImage mediaKey={gift.imageMediaKey} variant="thumbnail" style={styles.picture} />
      <View style={styles.labels}>
        <Text variant="overline" color="tertiary" maxFontSizeMultiplier={1.3}>
          {t('goods.letter.giftByPost')}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.5}>
          {getGiftName(gift, i18n.language)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
          {getGiftDescription(gift, i18n.language)}
        </Text>
      </View>
    </View>
  );
}

function ShipmentBanners({ letterId }: { letterId: string }) {
  const { t } = useTranslation();
  const { data: orders = [] } = useLetterOrders(letterId);
  const describeOrder = (order: OrderDetail) =>
    `${t(`money.kinds.${order.kind}`)} · ${t(`goods.orders.statuses.${getOrderStatus(order)}`)}`;

  return orders
    .filter(({ kind }) => kind !== 'envelope')
    .map((order) => (
      <Banner
        key={order.id}
        icon={ORDER_ICONS[order.kind]}
        message={describeOrder(order)}
        action={{ label: t('goods.letter.track'), onPress: () => router.push(`/orders/${order.id}`) }}
      />
    ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
    boxShadow: shadows.paper,
  },
  picture: { width: '34%', aspectRatio: 1, borderRadius: radii.field },
  labels: { flex: 1, gap: 2 },
}));
