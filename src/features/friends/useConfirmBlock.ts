import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useToast } from '@/components/feedback/ToastProvider';

import { useBlockUser } from './queries';

/** Returns a function that asks before blocking `user`, and calls `onBlocked` after success. */
export function useConfirmBlock(): (user: UserSummary, onBlocked?: () => void) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const blockUser = useBlockUser();

  return async ({ id, nickname }, onBlocked) => {
    const isConfirmed = await confirm({
      title: t('friends.blockTitle', { nickname }),
      message: t('friends.blockMessage'),
      confirmLabel: t('friends.block'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const onSuccess = () => {
      showToast(t('friends.blocked', { nickname }));
      onBlocked?.();
    };
    blockUser.mutate({ path: { user_id: id } }, { onSuccess });
  };
}
