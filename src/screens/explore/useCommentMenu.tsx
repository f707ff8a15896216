import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostComment } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { ActionSheet, type SheetAction } from '@/components/layout/ActionSheet';
import { useDeleteComment } from '@/features/gallery/queries';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { useUserId } from '@/features/session/useUserId';

/** One menu for the whole thread, since the list recycles its rows. */
export function useCommentMenu() {
  const { t } = useTranslation();
  const userId = useUserId();
  const confirm = useConfirm();
  const deleteComment = useDeleteComment();
  const { createReportAction, createBlockAction, reportSheet } = useSafetyActions();
  const [selectedComment, setSelectedComment] = useState<PostComment | null>(null);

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

  return {
    openMenu: setSelectedComment,
    menuElement: (
      <>
        {selectedComment && (
          <ActionSheet
            title={t('gallery.comment')}
            actions={createActions(selectedComment)}
            onClose={() => setSelectedComment(null)}
          />
        )}
        {reportSheet}
      </>
    ),
  };
}
