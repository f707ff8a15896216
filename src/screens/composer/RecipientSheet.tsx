import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Recipient } from '@/api/generated/types.gen';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { updateDraft } from '@/features/drafts/draftThunks';
import { useDraftField } from '@/features/drafts/hooks';
import { useAppDispatch } from '@/hooks/useAppStore';

import { RecipientSections } from './RecipientSections';

interface RecipientSheetProps {
  draftId: string;
  /** Called after the recipient is stored. The caller then unmounts the sheet. */
  onSelected(recipient: Recipient): void;
  onClose(): void;
}

export function RecipientSheet({ draftId, onSelected, onClose }: RecipientSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selected = useDraftField(draftId, 'recipient') ?? null;

  const selectRecipient = (recipient: Recipient) => {
    dispatch(updateDraft(draftId, { recipient }));
    onSelected(recipient);
  };

  return (
    <BottomSheet title={t('composer.recipient.title')} onClose={onClose}>
      <View>
        <RecipientSections selected={selected} onSelect={selectRecipient} onClose={onClose} />
      </View>
    </BottomSheet>
  );
}
