import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useUndoActivation } from '@/features/intimateAccounts/queries';
import { getDisplayName } from '@/features/profile/displayName';

export function useConfirmUndo(accountId: string): (holder: UserSummary) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const undoActivation = useUndoActivation();

  return async (holder) => {
    const isConfirmed = await confirm({
      title: t('intimate.menu.undoTitle', { nickname: getDisplayName(holder) }),
      message: t('intimate.menu.undoMessage'),
      confirmLabel: t('intimate.menu.undo'),
      isDestructive: true,
    });
    if (isConfirmed) undoActivation.mutate({ path: { account_id: accountId } });
  };
}
