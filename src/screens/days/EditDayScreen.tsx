import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useImportantDays } from '@/features/days/queries';

import { DayForm } from './DayForm';

export function EditDayScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string }>();
  const query = useImportantDays();
  const day = query.data?.find(({ id }) => id === params.id);
  if (query.data && !day) return <Redirect href="/days" />;
  return (
    <Screen>
      <TopBar title={t('days.edit')} />
      {day ? <DayForm day={day} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
