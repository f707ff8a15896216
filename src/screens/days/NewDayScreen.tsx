import { randomUUID } from 'expo-crypto';
import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportantDayDetail } from '@/api/generated/types.gen';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { toCalendarDate } from '@/lib/calendarDate';
import { useNow } from '@/services/clock';

import { DayForm } from './DayForm';

export function NewDayScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const [day] = useState<ImportantDayDetail>(() => ({
    id: randomUUID(),
    title: '',
    date: toCalendarDate(now),
    isLunar: false,
    repeat: 'yearly',
    leadDays: 3,
    recipient: null,
  }));
  return (
    <Screen>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <TopBar isModal title={t('days.new')} />
      <DayForm day={day} />
    </Screen>
  );
}
