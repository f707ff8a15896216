import { useDraftField } from '@/features/drafts/hooks';
import { useLetterOrders } from '@/features/payments/queries';

/** Returns true if sending the draft puts something in the post. */
export function useHasGoods(draftId: string): boolean {
  const isPostal = useDraftField(draftId, 'recipient')?.kind === 'address';
  const { data: orders = [] } = useLetterOrders(draftId);
  return isPostal || orders.some(({ kind }) => kind !== 'envelope');
}
