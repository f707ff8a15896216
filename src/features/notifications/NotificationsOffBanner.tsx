import { useTranslation } from 'react-i18next';
import { Linking, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '@/components/Banner';

import { useNotificationPermission, useRequestNotificationPermission } from './queries';

/** Offers the way to turn notifications on. It renders nothing while they are permitted. */
export function NotificationsOffBanner({ message, style }: { message: string; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('notifications.turnOnShort'), onPress: () => requestPermission.mutate() };
  return <Banner icon="notifications-off-outline" message={message} action={action} style={style} />;
}
