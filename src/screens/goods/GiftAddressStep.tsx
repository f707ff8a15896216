import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CatalogueGift } from '@/api/generated/types.gen';
import { TopBar } from '@/components/layout/TopBar';
import { getGiftName } from '@/features/goods/giftText';
import { MediaImage } from '@/features/media/MediaImage';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { radii } from '@/theme';

import { AddressStep } from './AddressStep';
import { PaymentBar } from './PaymentBar';
import type { useAddressForm } from './useAddressForm';

interface GiftAddressStepProps extends ReturnType<typeof useAddressForm> {
  draftId: string;
  gift: CatalogueGift;
  onBack(): void;
}

export function GiftAddressStep({ draftId, gift, form, ordering, onBack }: GiftAddressStepProps) {
  const { t, i18n } = useTranslation();
  const formatMoney = useFormatMoney();
  useAndroidBack(onBack);

  const submitForm = form.handleSubmit((address) =>
    ordering.placeOrder({ kind: 'gift', letterId: draftId, giftId: gift.id, address }),
  );

  return (
    <>
      <TopBar title={t('goods.address.title')} onBack={onBack} />
      <AddressStep
        draftId={draftId}
        form={form}
        picture={<MediaImage mediaKey={gift.imageMediaKey} variant="thumbnail" style={styles.picture} />}
        title={getGiftName(gift, i18n.language)}
        priceLabel={t('goods.priceWithPostage', { price: formatMoney(gift.priceCents) })}
      />
      <PaymentBar
        amountCents={gift.priceCents}
        errorMessage={ordering.errorMessage}
        isLoading={ordering.isPending}
        isDisabled={ordering.isDisabled}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({ picture: { width: 76, height: 76, borderRadius: radii.field } });
