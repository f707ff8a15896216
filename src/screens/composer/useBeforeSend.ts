import { useRequirePrintOrder } from '@/features/goods/useRequirePrintOrder';

/** Returns the last step before a valid draft is sent. It resolves to false to stay in the editor. */
export function useBeforeSend(draftId: string): () => Promise<boolean> {
  const requirePrintOrder = useRequirePrintOrder(draftId);
  return () => Promise.resolve(requirePrintOrder());
}
