import { OrderChip } from '@/features/payments/OrderChip';

import { openGiftCatalogue, openPrintOrder } from './routes';

export function GoodsChips({ draftId }: { draftId: string }) {
  return (
    <>
      <OrderChip draftId={draftId} kind="gift" onAdd={() => openGiftCatalogue(draftId)} />
      <OrderChip draftId={draftId} kind="physical" onAdd={() => openPrintOrder(draftId)} />
    </>
  );
}
