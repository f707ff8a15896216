import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { getDraftBody } from '@/features/drafts/localDraft';
import { getRecipientName } from '@/features/drafts/recipientName';
import { LetterReader } from '@/features/letters/LetterReader';
import { useProfile } from '@/features/profile/queries';
import { LetterEnvelope } from '@/features/redEnvelopes/LetterEnvelope';
import { useAppSelector } from '@/hooks/useAppStore';
import { useNow } from '@/services/clock';

import { MissingDraft } from './MissingDraft';

/** Plays a draft as its recipient will first see it. */
export function PreviewScreen() {
  const { t } = useTranslation();
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const draft = useAppSelector((state) => selectDraft(state, draftId));
  const { data: profile } = useProfile();
  const now = useNow();

  if (!draft) {
    return (
      <Screen>
        <MissingDraft />
      </Screen>
    );
  }
  const { trigger, recipient, sendAt } = draft.content;

  return (
    <LetterReader
      body={getDraftBody(draft)}
      trigger={trigger}
      isFirstView
      senderName={profile?.nickname ?? ''}
      recipientName={recipient ? getRecipientName(recipient) : t('drafts.noRecipient')}
      title={t('composer.preview')}
      arrivalLabel={t('composer.preview')}
      postmarkDate={sendAt ?? now}
      footer={draft.serverRevision > 0 && <LetterEnvelope letterId={draftId} />}
    />
  );
}
