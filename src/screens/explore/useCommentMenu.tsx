import { useTranslation } from 'react-i18next';

import type { PostComment } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { type SheetAction } from '@/components/layout/ActionSheet';
import { useItemMenu } from '@/components/layout/useItemMenu';
import { useDeleteComment } from '@/features/gallery/queries';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { useUserId } from '@/features/session/useUserId';

/** Returns a function that opens a comment's menu, and the sheets to render. */
export function useCommentMenu() {
  const { t } = useTranslation();
  const userId = useUserId();
  const confirm = useConfirm();
  const deleteComment = useDeleteComment();
  const { createReportAction, createBlockAction, reportSheet } = useSafetyActions();

  const confirmDeletion = async (commentId: string) => {
    const isConfirmed = await confirm({
      title: t('gallery.deleteCommentTitle'),
      message: t('gallery.deleteCommentMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteComment.mutate({ path: { comment_id: commentId } });
  };

  const createActions = ({ id, author }: PostComment): SheetAction[] => {
    if (author.id !== userId) {
      return [createReportAction({ targetType: 'comment', targetId: id }), createBlockAction(author)];
    }
    const onPress = () => void confirmDeletion(id);
    return [{ label: t('gallery.deleteComment'), icon: 'trash-outline', isDestructive: true, onPress }];
  };

  const { openMenu, menuSheet } = useItemMenu((comment: PostComment) => ({
    title: t('gallery.comment'),
    actions: createActions(comment),
  }));

  return {
    openMenu,
    menuSheets: (
      <>
        {menuSheet}
        {reportSheet}
      </>
    ),
  };
}
