import { useTranslation } from 'react-i18next';

import { MAX_PRINT_PAGES } from '@/api/generated/limits';
import type { PostalAddress } from '@/api/generated/types.gen';
import { TopBar } from '@/components/layout/TopBar';
import { AddressCard } from '@/features/goods/AddressCard';
import { usePrintPreview } from '@/features/goods/queries';
import type { usePlaceOrder } from '@/features/payments/usePlaceOrder';
import { useAndroidBack } from '@/hooks/useAndroidBack';

import { PaymentBar } from './PaymentBar';
import { PrintPages } from './PrintPages';

interface PrintReviewStepProps {
  draftId: string;
  address: PostalAddress;
  feeCents: number;
  ordering: ReturnType<typeof usePlaceOrder>;
  onBack(): void;
}

export function PrintReviewStep({ draftId, address, feeCents, ordering, onBack }: PrintReviewStepProps) {
  const { t } = useTranslation();
  const preview = usePrintPreview(draftId);
  const pageCount = preview.data?.pages[0]?.pageCount;
  useAndroidBack(onBack);

  return (
    <>
      <TopBar title={t('goods.print.previewTitle')} onBack={onBack} />
      <PrintPages preview={preview} header={<AddressCard address={address} onEdit={onBack} />} />
      <PaymentBar
        amountCents={feeCents}
        errorMessage={ordering.errorMessage}
        isLoading={ordering.isPending}
        isDisabled={ordering.isDisabled || pageCount === undefined || pageCount > MAX_PRINT_PAGES}
        onPress={() => ordering.placeOrder({ kind: 'physical', letterId: draftId, address })}
      />
    </>
  );
}
