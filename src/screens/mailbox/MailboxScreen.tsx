import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Bird } from '@/components/artwork/Bird';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ListRow } from '@/components/ListRow';
import { PaginatedList } from '@/components/PaginatedList';
import { useMailbox } from '@/features/letters/queries';
import { getDisplayName } from '@/features/profile/displayName';

export function MailboxScreen() {
  const { t } = useTranslation();
  const mailbox = useMailbox('all');
  return (
    <Screen>
      <PaginatedList
        query={mailbox}
        header={<PageTitle title={t('common.tabs.mailbox')} />}
        renderItem={(letter) => (
          <ListRow title={getDisplayName(letter.sender)} subtitle={letter.excerpt ?? undefined} />
        )}
        emptyState={
          <EmptyState
            picture={<Bird size={120} />}
            title={t('mailbox.emptyTitle')}
            action={{ label: t('mailbox.write'), onPress: () => router.push('/compose') }}
          />
        }
      />
    </Screen>
  );
}
