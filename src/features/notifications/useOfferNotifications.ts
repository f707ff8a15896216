import AsyncStorage from '@react-native-async-storage/async-storage';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { getAccountStorageKey } from '@/features/session/accountStorage';
import { useUserId } from '@/features/session/useUserId';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';

import { useRequestNotificationPermission } from './queries';

type OfferReason = 'letterSent' | 'friendAdded' | 'dayAdded';

/** Returns a function that explains notifications and then shows the system prompt, once for each reason. */
export function useOfferNotifications(): (reason: OfferReason) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const userId = useUserId();
  const { notifications } = useDeviceAdapters();
  const requestPermission = useRequestNotificationPermission();

  return async (reason) => {
    const offerKey = getAccountStorageKey(userId, `notificationOffer/${reason}`);
    if ((await notifications.getPermission()) !== 'undetermined' || (await AsyncStorage.getItem(offerKey))) return;
    await AsyncStorage.setItem(offerKey, 'shown');
    const isAccepted = await confirm({
      title: t('notifications.offerTitle'),
      message: t(`notifications.offers.${reason}`),
      confirmLabel: t('notifications.turnOn'),
      cancelLabel: t('notifications.notNow'),
    });
    if (isAccepted) requestPermission.mutate();
  };
}
