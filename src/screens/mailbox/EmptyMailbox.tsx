import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { MailboxFilter } from '@/api/generated/types.gen';
import { BirdOnEnvelope } from '@/components/artwork/BirdOnEnvelope';
import { EmptyState } from '@/components/feedback/EmptyState';
import { usePageItems } from '@/components/PaginatedList';
import { useFriends } from '@/features/friends/queries';
import { useScheduledLetters } from '@/features/letters/queries';

import { useFutureMeAction } from './useFutureMeAction';

export function EmptyMailbox({ filter, onShowScheduled }: { filter: MailboxFilter; onShowScheduled(): void }) {
  const { t } = useTranslation();
  const hasFriends = usePageItems(useFriends().data).length > 0;
  const futureMeAction = useFutureMeAction();
  const hasScheduledLetters = usePageItems(useScheduledLetters().data).length > 0;

  if (hasScheduledLetters && filter !== 'received') {
    return (
      <EmptyState
        picture={<BirdOnEnvelope />}
        title={t('mailbox.onlyScheduled.title')}
        message={t('mailbox.onlyScheduled.message')}
        action={{ label: t('mailbox.onlyScheduled.action'), onPress: onShowScheduled }}
      />
    );
  }

  return (
    <EmptyState
      picture={<BirdOnEnvelope />}
      title={t(`mailbox.emptyTitles.${filter}`)}
      message={hasFriends ? t('mailbox.emptyMessage') : t('mailbox.emptyMessageWithoutFriends')}
      action={hasFriends ? { label: t('mailbox.write'), onPress: () => router.push('/compose') } : futureMeAction}
      secondaryAction={
        hasFriends ? futureMeAction : { label: t('mailbox.addFriend'), onPress: () => router.push('/friends') }
      }
    />
  );
}
