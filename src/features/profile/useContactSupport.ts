import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '@/components/feedback/ToastProvider';

/** Returns a function that starts an e-mail to `address`, or shows the address on a phone without a mail app. */
export function useContactSupport(): (address: string) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  return (address) =>
    Linking.openURL(`mailto:${address}`).catch(() =>
      showToast(t('settings.noMailApp', { supportEmail: address }), 'error'),
    );
}
