import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MailboxFilter } from '@/api/generated/types.gen';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { PaginatedList } from '@/components/PaginatedList';
import { TabStrip } from '@/components/TabStrip';
import { DayPrompt } from '@/features/days/DayPrompt';
import { useMailbox, useUnreadCount } from '@/features/letters/queries';
import { formatDate } from '@/i18n/format';
import { useNow } from '@/services/clock';
import { spacing } from '@/theme';

import { EmptyMailbox } from './EmptyMailbox';
import { LetterRow } from './LetterRow';
import { MailboxActions } from './MailboxActions';
import { ScheduledList } from './ScheduledList';

const TABS = ['all', 'received', 'sent', 'scheduled'] as const;
type MailboxTab = (typeof TABS)[number];

export function MailboxScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const unreadCount = useUnreadCount();
  const [selectedTab, setSelectedTab] = useState<MailboxTab>('all');

  return (
    <Screen>
      <View style={styles.header}>
        <PageTitle
          title={t('common.tabs.mailbox')}
          subtitle={unreadCount > 0 ? t('mailbox.waiting', { count: unreadCount }) : formatDate(now, 'weekdayAndDay')}
          actions={<MailboxActions />}
        />
        <TabStrip<MailboxTab>
          tabs={TABS.map((value) => ({ value, label: t(`mailbox.tabs.${value}`) }))}
          selectedValue={selectedTab}
          onSelect={setSelectedTab}
        />
      </View>
      {selectedTab === 'scheduled' ? (
        <ScheduledList />
      ) : (
        <DeliveredList
          key={selectedTab}
          filter={selectedTab}
          now={now}
          onShowScheduled={() => setSelectedTab('scheduled')}
        />
      )}
    </Screen>
  );
}

interface DeliveredListProps {
  filter: MailboxFilter;
  now: Date;
  onShowScheduled(): void;
}

function DeliveredList({ filter, now, onShowScheduled }: DeliveredListProps) {
  return (
    <PaginatedList
      query={useMailbox(filter)}
      header={filter === 'all' ? <DayPrompt /> : undefined}
      renderItem={(letter) => <LetterRow letter={letter} now={now} />}
      emptyState={<EmptyMailbox filter={filter} onShowScheduled={onShowScheduled} />}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: spacing.gutter } });
