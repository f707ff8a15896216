import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { useNotificationPermission, useRequestNotificationPermission } from '@/features/notifications/queries';
import { spacing } from '@/theme';

export function RemindersOffBanner() {
  const { t } = useTranslation();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('common.openSettings'), onPress: () => void Linking.openSettings() }
      : { label: t('notifications.turnOnShort'), onPress: () => requestPermission.mutate() };
  return (
    <Banner icon="notifications-off-outline" message={t('days.remindersOff')} action={action} style={styles.banner} />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.lg } });
