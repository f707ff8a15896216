import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import type { SheetAction } from '@/components/layout/ActionSheet';

import { useWithdrawPost } from './queries';

/** The writer of a letter withdraws its post. Its recipient takes the post down, which is final. */
type WithdrawalKind = 'withdraw' | 'takeDown';

/** Returns a function that builds the menu action for one post. The action asks first. */
export function useWithdrawAction(): (postId: string, kind: WithdrawalKind, onWithdrawn?: () => void) => SheetAction {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const withdrawPost = useWithdrawPost();

  return (postId, kind, onWithdrawn) => ({
    label: t(`gallery.${kind}`),
    icon: 'eye-off-outline',
    onPress: async () => {
      const isConfirmed = await confirm({
        title: t(`gallery.${kind}Title`),
        message: t(`gallery.${kind}Message`),
        confirmLabel: t(`gallery.${kind}Button`),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const onSuccess = () => {
        showToast(t('gallery.withdrawn'));
        onWithdrawn?.();
      };
      withdrawPost.mutate({ path: { post_id: postId } }, { onSuccess });
    },
  });
}
