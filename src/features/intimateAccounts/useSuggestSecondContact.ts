import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IntimateAccountKind } from '@/api/generated/types.gen';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useProfile } from '@/features/profile/queries';

/** Returns a function that suggests a second contact after a child's account is created, if the profile has only one. */
export function useSuggestSecondContact(): (kind: IntimateAccountKind) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { data: profile } = useProfile();

  return async (kind) => {
    const isForChild = kind === 'child' || kind === 'futureChild';
    if (!isForChild || (profile?.phone && profile.email)) return;
    const isAccepted = await confirm({
      title: t('intimate.secondContact.title'),
      message: t('intimate.secondContact.message'),
      confirmLabel: t('intimate.secondContact.confirm'),
      cancelLabel: t('notifications.notNow'),
    });
    if (isAccepted) router.push('/settings/contact');
  };
}
