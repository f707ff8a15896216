import { addYears } from 'date-fns/addYears';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getMorning } from '@/features/composer/schedule';
import { useNow } from '@/services/clock';

/** Returns the action that starts a letter to "Future me", scheduled for a year from now. */
export function useFutureMeAction() {
  const { t } = useTranslation();
  const sendAt = getMorning(addYears(useNow(), 1)).toISOString();
  return {
    label: t('mailbox.writeToFutureMe'),
    onPress: () => router.push({ pathname: '/compose', params: { recipientKind: 'self', sendAt } }),
  };
}
