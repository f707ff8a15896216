import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LetterDetail } from '@/api/generated/types.gen';
import { IconButton } from '@/components/IconButton';
import { ActionSheet, type SheetAction } from '@/components/layout/ActionSheet';

import { useDeleteAction } from './useDeleteAction';

/** The Letter view's buttons in the top bar, and the sheets that they open. */
export function LetterMenu({ letter, onReplay }: { letter: LetterDetail; onReplay(): void }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const deleteAction = useDeleteAction(letter);
  const canReplay = !letter.isUnread && (letter.trigger !== 'none' || letter.elementKinds.includes('handwriting'));

  const actions: SheetAction[] = [];
  if (canReplay) actions.push({ label: t('letter.replay'), icon: 'mail-open-outline', onPress: onReplay });
  if (letter.deliveredAt) actions.push(deleteAction);

  if (actions.length === 0) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={t('letter.menuTitle')} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
