import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { useRequestStepAccess, useStepReading } from '@/features/steps/queries';

import { RoomsButton } from './RoomsButton';
import { StepDashboard } from './StepDashboard';
import { StepExplanation } from './StepExplanation';

export function StepsScreen() {
  const { t } = useTranslation();
  const reading = useStepReading();
  return (
    <Screen>
      <TopBar title={t('steps.title')} actions={<RoomsButton />} />
      {!reading.data ? (
        <QueryFallback query={reading} />
      ) : reading.data.status === 'notRequested' ? (
        <StepIntroduction />
      ) : (
        <StepDashboard reading={reading.data} onReread={() => reading.refetch()} />
      )}
    </Screen>
  );
}

function StepIntroduction() {
  const { t } = useTranslation();
  const requestAccess = useRequestStepAccess();
  return (
    <>
      <ScrollBody>
        <StepExplanation title={t('steps.introTitle')} />
      </ScrollBody>
      <BottomBar>
        <Button label={t('steps.introAction')} isLoading={requestAccess.isPending} onPress={requestAccess.mutate} />
      </BottomBar>
    </>
  );
}
