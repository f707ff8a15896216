import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { useFormExit } from '@/components/form/useFormExit';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useProfile } from '@/features/profile/queries';

import { ProfileForm } from './ProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const [isDirty, setIsDirty] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  useFormExit({ isDirty, isSaved });

  return (
    <Screen>
      <TopBar title={t('profile.edit')} />
      {profile.data ? (
        <ProfileForm
          profile={profile.data}
          submitLabel={t('common.save')}
          onDirtyChange={setIsDirty}
          onSaved={() => setIsSaved(true)}
        />
      ) : (
        <QueryFallback query={profile} />
      )}
    </Screen>
  );
}
