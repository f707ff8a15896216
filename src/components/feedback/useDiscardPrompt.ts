import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmProvider';

/** Returns a function that asks whether to discard typed input, and resolves to the answer. */
export function useDiscardPrompt(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
