import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { changeContact } from '@/api/generated/sdk.gen';
import type { CodeVerification } from '@/api/generated/types.gen';
import { invalidateTags } from '@/api/queryClient';
import { useToast } from '@/components/feedback/ToastProvider';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { ContactVerification } from '@/features/auth/ContactVerification';
import { useProfile } from '@/features/profile/queries';
import { goBack } from '@/lib/navigation';

/** Adds or changes a phone number or e-mail address. Without a `kind` parameter it starts on the missing one. */
export function ContactScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const { data: profile } = useProfile();
  const { kind = profile?.email ? 'phone' : 'email' } = useLocalSearchParams();

  async function saveContact(verification: CodeVerification) {
    await changeContact({ body: verification });
    await invalidateTags(queryClient, ['profile']);
    showToast(t('settings.contactSaved'));
    goBack();
  }

  return (
    <Screen>
      <TopBar />
      <ScrollBody>
        <ContactVerification
          initialKind={kind === 'phone' ? 'phone' : 'email'}
          header={<PageTitle title={t('settings.contactTitle')} subtitle={t('settings.contactSubtitle')} />}
          submitCode={saveContact}
        />
      </ScrollBody>
    </Screen>
  );
}
