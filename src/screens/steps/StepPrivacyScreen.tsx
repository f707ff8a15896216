import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';

import { StepExplanation } from './StepExplanation';

/** The rationale that Health Connect opens from its permission prompt. It needs no session. */
export function StepPrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TopBar />
      <ScrollBody>
        <StepExplanation title={t('steps.rationaleTitle')} />
      </ScrollBody>
    </Screen>
  );
}
