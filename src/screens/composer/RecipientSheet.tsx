import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Recipient } from '@/api/generated/types.gen';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { updateDraft } from '@/features/drafts/draftThunks';
import { useDraftField } from '@/features/drafts/hooks';
import { useAppDispatch } from '@/hooks/useAppStore';

import { RecipientSections } from './RecipientSections';

export function RecipientSheet({ draftId, onClose }: { draftId: string; onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selected = useDraftField(draftId, 'recipient') ?? null;

  const selectRecipient = (recipient: Recipient) => {
    dispatch(updateDraft(draftId, { recipient }));
    onClose();
  };

  return (
    <BottomSheet title={t('composer.recipient.title')} onClose={onClose}>
      <View>
        <RecipientSections selected={selected} onSelect={selectRecipient} onClose={onClose} />
      </View>
    </BottomSheet>
  );
}
