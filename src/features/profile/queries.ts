import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getConfigOptions,
  getProfileOptions,
  getProfileQueryKey,
  getProfileStatisticsOptions,
  updateProfileMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { PERSISTED } from '@/api/queryClient';

export function useProfile() {
  return useQuery({ ...getProfileOptions(), ...PERSISTED });
}

export function useProfileStatistics() {
  return useQuery({ ...getProfileStatisticsOptions(), ...PERSISTED });
}

export function useServerConfig() {
  return useQuery({ ...getConfigOptions(), ...PERSISTED });
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateProfileMutation(),
    onSuccess: (profile) => queryClient.setQueryData(getProfileQueryKey(), profile),
    // These show the user's own nickname and avatar.
    meta: { invalidates: ['gallery', 'rooms', 'steps', 'worries'] },
  });
}
