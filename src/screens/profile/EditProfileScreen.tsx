import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useProfile } from '@/features/profile/queries';
import { goBack } from '@/lib/navigation';

import { ProfileForm } from './ProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen>
      <TopBar title={t('profile.edit')} />
      {profile.data ? (
        <ProfileForm profile={profile.data} submitLabel={t('common.save')} onSaved={goBack} />
      ) : (
        <QueryFallback query={profile} />
      )}
    </Screen>
  );
}
