import { parseISO } from 'date-fns/parseISO';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { createComposerLink } from '@/features/days/composerLink';
import { useImportantDays } from '@/features/days/queries';
import { useNow } from '@/services/clock';

/** Forwards a tapped reminder to the Composer. Whether the day is still ahead is known only at the time of the tap. */
export function ReminderTargetScreen() {
  const params = useLocalSearchParams<{ id: string; date: string }>();
  const now = useNow();
  const query = useImportantDays();

  if (!query.data) {
    return (
      <Screen>
        <TopBar />
        <QueryFallback query={query} />
      </Screen>
    );
  }
  const day = query.data.find(({ id }) => id === params.id);
  const date = z.iso.date().safeParse(params.date).data;
  return <Redirect href={day && date ? createComposerLink(day, parseISO(date), now) : '/days'} />;
}
