import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createLetterLinkMutation,
  getLetterLinkOptions,
  getLetterLinkQueryKey,
  revokeLetterLinkMutation,
} from '@/api/generated/@tanstack/react-query.gen';

export function useLetterLink(letterId: string) {
  return useQuery({ ...getLetterLinkOptions({ path: { letter_id: letterId } }), staleTime: 0 });
}

export function useCreateLetterLink() {
  const queryClient = useQueryClient();
  return useMutation({
    ...createLetterLinkMutation(),
    onSuccess: (link, { path }) => queryClient.setQueryData(getLetterLinkQueryKey({ path }), link),
  });
}

export function useRevokeLetterLink() {
  return useMutation({ ...revokeLetterLinkMutation(), meta: { invalidates: ['letterLinks'] } });
}
