import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { ActionSheet } from '@/components/layout/ActionSheet';
import { useRemoveFriend } from '@/features/friends/queries';
import { useConfirmBlock } from '@/features/friends/useConfirmBlock';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';

/** Open while `friend` is set. It stays mounted after closing, so that its mutations can report their result. */
export function FriendMenu({ friend, onClose }: { friend: UserSummary | null; onClose(): void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const confirmBlock = useConfirmBlock();
  const removeFriend = useRemoveFriend();
  const { createReportAction, reportSheet } = useSafetyActions();
  if (!friend) return reportSheet;
  const { id, nickname } = friend;

  const writeLetter = () =>
    router.push({
      pathname: '/compose',
      params: { recipientKind: 'friend', recipientId: id, recipientName: nickname },
    });

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('friends.removeTitle', { nickname }),
      message: t('friends.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removeFriend.mutate({ path: { user_id: id } });
  }

  return (
    <ActionSheet
      title={nickname}
      onClose={onClose}
      actions={[
        { label: t('friends.write'), icon: 'create-outline', onPress: writeLetter },
        createReportAction({ targetType: 'user', targetId: id }),
        { label: t('friends.remove'), icon: 'person-remove-outline', isDestructive: true, onPress: confirmRemoval },
        { label: t('friends.block'), icon: 'ban-outline', isDestructive: true, onPress: () => confirmBlock(friend) },
      ]}
    />
  );
}
