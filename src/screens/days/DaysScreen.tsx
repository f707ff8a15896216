import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { IconButton } from '@/components/IconButton';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { SectionHeading } from '@/components/SectionHeading';
import { describeDate } from '@/features/days/labels';
import type { Occurrence } from '@/features/days/occurrences';
import { useImportantDays, useOccurrences } from '@/features/days/queries';
import { NotificationsOffBanner } from '@/features/notifications/NotificationsOffBanner';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useNow } from '@/services/clock';
import { spacing } from '@/theme';

import { CalendarPicture } from './CalendarPicture';
import { DayMenu } from './DayMenu';
import { DayRow } from './DayRow';
import { NextDayCard } from './NextDayCard';

const openNewDay = () => router.push('/days/new');

export function DaysScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useImportantDays();
  const occurrences = useOccurrences(now);
  const refreshControl = useRefreshControl(query.refetch);
  const [selected, setSelected] = useState<Occurrence | null>(null);

  const title = (
    <PageTitle
      title={t('common.tabs.days')}
      subtitle={describeDate(now, now, true)}
      actions={<IconButton icon="add" label={t('days.add')} onPress={openNewDay} />}
    />
  );

  if (occurrences.length === 0) {
    return (
      <Screen>
        <ScrollBody refreshControl={refreshControl}>
          {title}
          {query.data ? (
            <EmptyState
              picture={<CalendarPicture />}
              title={t('days.emptyTitle')}
              message={t('days.emptyMessage')}
              action={{ label: t('days.addFirst'), onPress: openNewDay }}
            />
          ) : (
            <QueryFallback query={query} loadingState={<ListSkeleton />} />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  const firstPastIndex = occurrences.findIndex(({ dayCount }) => dayCount < 0);
  const renderOccurrence = (occurrence: Occurrence, index: number) => {
    const openMenu = () => setSelected(occurrence);
    const isPast = occurrence.dayCount < 0;
    if (index === 0 && !isPast) return <NextDayCard occurrence={occurrence} now={now} onOpenMenu={openMenu} />;
    return (
      <>
        {index === 1 && !isPast && <SectionHeading title={t('days.comingUp')} />}
        {index === firstPastIndex && <SectionHeading title={t('days.past')} />}
        <DayRow occurrence={occurrence} onPress={openMenu} />
      </>
    );
  };

  return (
    <Screen>
      <FlashList
        data={occurrences}
        keyExtractor={({ day }) => day.id}
        renderItem={({ item, index }) => renderOccurrence(item, index)}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {title}
            <NotificationsOffBanner message={t('days.remindersOff')} style={styles.banner} />
          </>
        }
      />
      {selected && <DayMenu occurrence={selected} now={now} onClose={() => setSelected(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.lg },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
