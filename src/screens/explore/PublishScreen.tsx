import { Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useLetter } from '@/features/letters/queries';

import { PublishForm } from './PublishForm';

export function PublishScreen() {
  const { t } = useTranslation();
  const { letterId } = useLocalSearchParams<{ letterId: string }>();
  const letter = useLetter(letterId);
  return (
    <Screen>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <TopBar isModal title={t('gallery.publish')} />
      {letter.data ? <PublishForm letter={letter.data} /> : <QueryFallback query={letter} />}
    </Screen>
  );
}
