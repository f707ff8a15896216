import { useTranslation } from 'react-i18next';

import type { LetterDetail } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import type { SheetAction } from '@/components/layout/ActionSheet';
import { useDeleteLetter } from '@/features/letters/queries';
import { goBack } from '@/lib/navigation';

export function useDeleteAction(letter: LetterDetail): SheetAction {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const deletion = useDeleteLetter(() => {
    showToast(t('letter.delete.done'));
    goBack();
  });

  const confirmAndDelete = async () => {
    const isConfirmed = await confirm({
      title: t('letter.delete.title'),
      message: letter.recipientKind === 'self' ? t('letter.delete.ownCopyMessage') : t('letter.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { letter_id: letter.id } });
  };

  return {
    label: t('common.delete'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => void confirmAndDelete(),
  };
}
