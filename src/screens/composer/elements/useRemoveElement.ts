import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { updateElements } from '@/features/drafts/draftThunks';
import { type DraftElement, removeElement } from '@/features/drafts/elements';
import { useAppDispatch } from '@/hooks/useAppStore';

import { describeElement } from './describeElement';

/** Returns a function that removes an element. It asks first, except for a sticker, which is easy to add again. */
export function useRemoveElement(draftId: string): (element: DraftElement) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return async (element) => {
    const isConfirmed =
      element.kind === 'sticker' ||
      (await confirm({
        title: t('composer.removeTitle'),
        message: t('composer.removeMessage', { name: describeElement(element) }),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) dispatch(updateElements(draftId, (elements) => removeElement(elements, element.id)));
  };
}
