import { useDraftField } from '@/features/drafts/hooks';
import { useLetterOrders } from '@/features/payments/queries';

import { openPrintOrder } from './routes';

/** Returns a check before Send. It opens the print order and returns false if a postal letter has none. */
export function useRequirePrintOrder(draftId: string): () => boolean {
  const isPostal = useDraftField(draftId, 'recipient')?.kind === 'address';
  const { data: orders } = useLetterOrders(draftId);

  return () => {
    const isOrderMissing = isPostal && !orders?.some(({ kind }) => kind === 'physical');
    if (isOrderMissing) openPrintOrder(draftId);
    return !isOrderMissing;
  };
}
