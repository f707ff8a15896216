import { useTranslation } from 'react-i18next';

import type { AnswerView } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { type SheetAction } from '@/components/layout/ActionSheet';
import { useItemMenu } from '@/components/layout/useItemMenu';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { useDeleteAnswer } from '@/features/worries/queries';

/** Returns a function that opens an answer's menu, and the sheets to render. */
export function useAnswerMenu(worryId: string) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deleteAnswer = useDeleteAnswer();
  const { createReportAction, reportSheet } = useSafetyActions();

  const confirmDelete = async (answerId: string) => {
    const isConfirmed = await confirm({
      title: t('worries.deleteAnswerTitle'),
      message: t('worries.deleteAnswerMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAnswer.mutate({ path: { worry_id: worryId, answer_id: answerId } });
  };
  const getAction = ({ id, isMine }: AnswerView): SheetAction =>
    isMine
      ? { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: () => confirmDelete(id) }
      : createReportAction({ targetType: 'answer', targetId: id });

  const { openMenu, menuSheet } = useItemMenu((answer: AnswerView) => ({
    title: t('worries.answer'),
    actions: [getAction(answer)],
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
