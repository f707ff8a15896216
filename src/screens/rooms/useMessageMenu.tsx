import { useTranslation } from 'react-i18next';

import type { RoomMessageView } from '@/api/generated/types.gen';
import { useCopyText } from '@/components/feedback/useCopyText';
import { type SheetAction } from '@/components/layout/ActionSheet';
import { useItemMenu } from '@/components/layout/useItemMenu';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';
import { useUserId } from '@/features/session/useUserId';

/** Returns a function that opens a message's menu, and the sheets to render. */
export function useMessageMenu() {
  const { t } = useTranslation();
  const userId = useUserId();
  const copyText = useCopyText();
  const { createReportAction, createBlockAction, reportSheet } = useSafetyActions();

  const listActions = ({ id, author, text }: RoomMessageView): SheetAction[] => {
    const copyAction: SheetAction = { label: t('common.copy'), icon: 'copy-outline', onPress: () => copyText(text) };
    if (author.id === userId) return [copyAction];
    return [copyAction, createReportAction({ targetType: 'roomMessage', targetId: id }), createBlockAction(author)];
  };

  const { openMenu, menuSheet } = useItemMenu((message: RoomMessageView) => ({
    title: t('rooms.message'),
    actions: listActions(message),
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
