import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LetterDetail } from '@/api/generated/types.gen';
import type { SheetAction } from '@/components/layout/ActionSheet';
import { MenuButton } from '@/components/layout/MenuButton';
import { usePublicationActions } from '@/features/gallery/usePublicationActions';
import { useSavePdfAction } from '@/features/goods/useSavePdfAction';
import { LetterLinkSheet } from '@/features/letterLinks/LetterLinkSheet';
import { useSafetyActions } from '@/features/moderation/useSafetyActions';

import { useDeleteAction } from './useDeleteAction';

/** The Letter view's buttons in the top bar, and the sheets that they open. */
export function LetterMenu({ letter, onReplay }: { letter: LetterDetail; onReplay(): void }) {
  const { t } = useTranslation();
  const publicationActions = usePublicationActions(letter);
  const { createReportAction, reportSheet } = useSafetyActions();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const savePdfAction = useSavePdfAction(letter);
  const deleteAction = useDeleteAction(letter);
  const canReplay = !letter.isUnread && (letter.trigger !== 'none' || letter.elementKinds.includes('handwriting'));

  const actions: SheetAction[] = [];
  actions.push({
    label: t(letter.isSent ? 'sharing.link.menuForWriter' : 'sharing.link.title'),
    icon: 'link-outline',
    onPress: () => setIsLinkSheetOpen(true),
  });
  actions.push(savePdfAction);
  if (canReplay) actions.push({ label: t('letter.replay'), icon: 'mail-open-outline', onPress: onReplay });
  actions.push(...publicationActions);
  if (!letter.isSent) actions.push(createReportAction({ targetType: 'letter', targetId: letter.id }));
  if (letter.deliveredAt) actions.push(deleteAction);

  return (
    <>
      <MenuButton title={t('letter.menuTitle')} actions={actions} />
      {reportSheet}
      {isLinkSheetOpen && (
        <LetterLinkSheet letterId={letter.id} isWriter={letter.isSent} onClose={() => setIsLinkSheetOpen(false)} />
      )}
    </>
  );
}
