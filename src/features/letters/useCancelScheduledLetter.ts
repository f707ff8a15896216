import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/feedback/ConfirmProvider';

import { useCancelLetter } from './queries';

/** Returns a function that asks, returns a scheduled letter to Drafts, and resolves to whether it did. */
export function useCancelScheduledLetter(): (letterId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const cancellation = useCancelLetter();

  return async (letterId) => {
    const isConfirmed = await confirm({
      title: t('letter.cancel.title'),
      message: t('letter.cancel.message'),
      confirmLabel: t('letter.cancel.confirm'),
      cancelLabel: t('letter.cancel.keep'),
    });
    if (!isConfirmed) return false;
    // ToastProvider shows the error.
    return cancellation.mutateAsync({ path: { letter_id: letterId } }).then(
      () => true,
      () => false,
    );
  };
}
