import { useMutation } from '@tanstack/react-query';

import { getErrorResponse } from '@/api/errors';
import { requestCodeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useCountdown } from '@/hooks/useCountdown';

/** Requests a code. `waitSeconds` counts down the server's Retry-After when a request was rate-limited. */
export function useRequestCode() {
  const [waitSeconds, startWait] = useCountdown();
  const mutation = useMutation({
    ...requestCodeMutation(),
    meta: { isErrorInline: true },
    onError: (error) => {
      const response = getErrorResponse(error);
      if (response?.code === 'rate_limited') startWait(Number(response.params.seconds));
    },
  });
  return { mutation, waitSeconds };
}
