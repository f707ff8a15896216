import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useOpenStepSettings } from '@/features/steps/queries';
import type { StepAccessProblem } from '@/features/steps/stepReading';
import { WalkArtwork } from '@/features/steps/WalkArtwork';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';

export function StepAccessNotice({ problem }: { problem: Exclude<StepAccessProblem, 'notRequested'> }) {
  const { t } = useTranslation();
  const { stepStore } = useDeviceAdapters();
  const { mutate: openSettings } = useOpenStepSettings();

  const content = {
    denied: {
      message: `${t('steps.deniedMessage')}\n${t(`steps.deniedHint.${stepStore.name}`)}`,
      action: { label: t('common.openSettings'), onPress: openSettings },
    },
    notInstalled: {
      message: t('steps.notInstalledMessage'),
      action: { label: t('steps.notInstalledAction'), onPress: openSettings },
    },
    unsupported: { message: t('steps.unsupportedMessage') },
  };
  return <EmptyState picture={<WalkArtwork />} title={t(`steps.${problem}Title`)} {...content[problem]} />;
}
