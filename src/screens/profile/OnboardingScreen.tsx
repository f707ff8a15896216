import { useTranslation } from 'react-i18next';

import type { Profile } from '@/api/generated/types.gen';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';

import { ProfileForm } from './ProfileForm';

export function OnboardingScreen({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ProfileForm
        profile={profile}
        header={<PageTitle title={t('profile.welcomeTitle')} subtitle={t('profile.welcomeSubtitle')} />}
        submitLabel={t('profile.start')}
      />
    </Screen>
  );
}
