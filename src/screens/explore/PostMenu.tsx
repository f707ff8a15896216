import { useTranslation } from 'react-i18next';

import type { PostDetail } from '@/api/generated/types.gen';
import { MenuButton } from '@/components/layout/MenuButton';
import { useWithdrawAction } from '@/features/gallery/useWithdrawAction';
import { useCurationActions } from '@/features/moderation/useCurationActions';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { useUserId } from '@/features/session/useUserId';
import { goBack } from '@/lib/navigation';

export function PostMenu({ post }: { post: PostDetail }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const createWithdrawAction = useWithdrawAction();
  const { createReportAction, createBlockAction, reportSheet } = useSafetyActions();
  const actions = useCurationActions(post);

  if (post.author?.id === userId) {
    actions.push(createWithdrawAction(post.id, 'withdraw', goBack));
  } else {
    if (post.isCallerRecipient) actions.push(createWithdrawAction(post.id, 'takeDown', goBack));
    actions.push(createReportAction({ targetType: 'post', targetId: post.id }));
    if (post.author) actions.push(createBlockAction(post.author, goBack));
  }

  return (
    <>
      <MenuButton title={t('gallery.postMenu')} actions={actions} />
      {reportSheet}
    </>
  );
}
