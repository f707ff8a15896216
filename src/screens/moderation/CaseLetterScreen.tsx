import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { LetterSheet } from '@/features/letters/LetterSheet';
import { useCaseLetter } from '@/features/moderation/queries';

export function CaseLetterScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const body = useCaseLetter(id);
  return (
    <Screen>
      <TopBar title={t('moderation.reportedLetter')} />
      {body.data ? (
        <ScrollBody>
          <LetterSheet body={body.data} />
        </ScrollBody>
      ) : (
        <QueryFallback query={body} />
      )}
    </Screen>
  );
}
