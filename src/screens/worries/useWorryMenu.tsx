import { useTranslation } from 'react-i18next';

import type { WorryView } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { type SheetAction } from '@/components/layout/ActionSheet';
import { useItemMenu } from '@/components/layout/useItemMenu';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { useDeleteWorry, useHideWorry, useUpdateWorryResolution } from '@/features/worries/queries';

/** Returns a function that opens a worry's menu, and the sheets to render. `onRemoved` follows Hide and Delete. */
export function useWorryMenu(onRemoved?: () => void) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const hideWorry = useHideWorry();
  const deleteWorry = useDeleteWorry();
  const updateResolution = useUpdateWorryResolution();
  const { createReportAction, reportSheet } = useSafetyActions();

  const confirmDelete = async (worryId: string) => {
    const isConfirmed = await confirm({
      title: t('worries.deleteTitle'),
      message: t('worries.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteWorry.mutate({ path: { worry_id: worryId } }, { onSuccess: onRemoved });
  };
  const handleHidden = () => {
    showToast(t('worries.hidden'));
    onRemoved?.();
  };

  const listAuthorActions = ({ id, isResolved }: WorryView): SheetAction[] => [
    {
      label: isResolved ? t('worries.reopen') : t('worries.resolve'),
      description: isResolved ? undefined : t('worries.resolveHint'),
      icon: isResolved ? 'refresh-outline' : 'checkmark-circle-outline',
      onPress: () => updateResolution.mutate({ path: { worry_id: id }, body: { isResolved: !isResolved } }),
    },
    { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: () => confirmDelete(id) },
  ];
  const listReaderActions = ({ id }: WorryView): SheetAction[] => [
    {
      label: t('worries.hide'),
      description: t('worries.hideHint'),
      icon: 'eye-off-outline',
      onPress: () => hideWorry.mutate({ path: { worry_id: id } }, { onSuccess: handleHidden }),
    },
    createReportAction({ targetType: 'worry', targetId: id }),
  ];

  const { openMenu, menuSheet } = useItemMenu((worry: WorryView) =>
    worry.isMine
      ? { title: t('worries.yours'), actions: listAuthorActions(worry) }
      : { title: t('worries.worry'), actions: listReaderActions(worry) },
  );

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
