import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getPushPreferencesOptions,
  getPushPreferencesQueryKey,
  updatePushPreferencesMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Rechecked whenever the app returns to the foreground, as after a visit to the system settings. */
export function useNotificationPermission() {
  const { notifications } = useDeviceAdapters();
  return useQuery(
    queryOptions({
      queryKey: PERMISSION_QUERY_KEY,
      queryFn: () => notifications.getPermission(),
      networkMode: 'always',
      refetchOnWindowFocus: 'always',
    }),
  ).data;
}

/** Shows the system prompt. */
export function useRequestNotificationPermission() {
  const { notifications } = useDeviceAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}

export function usePushPreferences() {
  return useQuery(getPushPreferencesOptions());
}

export function useUpdatePushPreferences() {
  const queryClient = useQueryClient();
  const queryKey = getPushPreferencesQueryKey();
  return useMutation({
    ...updatePushPreferencesMutation(),
    scope: { id: 'pushPreferences' },
    onMutate: ({ body }) => {
      const previousPreferences = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, body);
      return previousPreferences;
    },
    onError: (_error, _variables, previousPreferences) => queryClient.setQueryData(queryKey, previousPreferences),
  });
}
