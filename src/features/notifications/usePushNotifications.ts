import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { registerPushToken } from '@/api/generated/sdk.gen';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';

import { useNotificationPermission } from './queries';

/** Registers this phone's push token once permitted, and opens the route of a tapped notification. */
export function usePushNotifications(): void {
  const { notifications } = useDeviceAdapters();
  const permission = useNotificationPermission();
  const isOnline = useIsOnline();
  const { mutate: registerToken } = useMutation({
    mutationFn: async () => registerPushToken({ body: { token: await notifications.getPushToken() } }),
    retry: 3,
    meta: { isErrorInline: true },
  });

  useEffect(() => {
    if (permission === 'granted' && isOnline) registerToken();
  }, [isOnline, permission, registerToken]);

  useEffect(() => notifications.subscribeToTaps((path) => router.push(path)), [notifications]);
}
