import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CatalogueGift } from '@/api/generated/types.gen';
import { Parcel } from '@/components/artwork/Parcel';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { PageTitle } from '@/components/layout/PageTitle';
import { TopBar } from '@/components/layout/TopBar';
import { PaginatedList } from '@/components/PaginatedList';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getGiftDescription, getGiftName } from '@/features/goods/giftText';
import { useGifts } from '@/features/goods/queries';
import { MediaImage } from '@/features/media/MediaImage';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { goBack } from '@/lib/navigation';
import { radii, spacing } from '@/theme';

export function GiftCatalogue({ onSelect }: { onSelect(gift: CatalogueGift): void }) {
  const { t, i18n } = useTranslation();
  const formatMoney = useFormatMoney();
  const [openGift, setOpenGift] = useState<CatalogueGift>();

  return (
    <>
      <TopBar isModal />
      <PaginatedList
        query={useGifts()}
        numColumns={2}
        header={<PageTitle title={t('goods.gifts.title')} subtitle={t('goods.gifts.subtitle')} />}
        renderItem={(gift, index) => (
          <Touchable
            onPress={() => setOpenGift(gift)}
            style={[styles.tile, index % 2 === 0 ? styles.leftTile : styles.rightTile]}
          >
            <MediaImage mediaKey={gift.imageMediaKey} variant="thumbnail" style={styles.picture} />
            <View>
              <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {getGiftName(gift, i18n.language)}
              </Text>
              <Text variant="control" color="onSurfaceVariant">
                {formatMoney(gift.priceCents)}
              </Text>
            </View>
          </Touchable>
        )}
        emptyState={
          <EmptyState
            picture={<Parcel width={190} />}
            title={t('goods.gifts.emptyTitle')}
            message={t('goods.gifts.emptyMessage')}
            action={{ label: t('money.payment.backToLetter'), onPress: goBack }}
          />
        }
      />
      {openGift && (
        <BottomSheet
          title={getGiftName(openGift, i18n.language)}
          onClose={() => setOpenGift(undefined)}
          footer={
            <Button
              label={`${t('goods.gifts.choose')} · ${formatMoney(openGift.priceCents)}`}
              onPress={() => onSelect(openGift)}
            />
          }
        >
          <MediaImage mediaKey={openGift.imageMediaKey} variant="full" style={styles.picture} />
          <Text variant="excerpt">{getGiftDescription(openGift, i18n.language)}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {t('goods.gifts.priceHidden')}
          </Text>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  leftTile: { paddingRight: 7 },
  rightTile: { paddingLeft: 7 },
  picture: { width: '100%', aspectRatio: 1, borderRadius: radii.panel },
});
