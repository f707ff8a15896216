import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DraftContent, SendResult } from '@/api/generated/types.gen';
import { invalidateTags } from '@/api/queryClient';
import { sendDraft } from '@/features/drafts/sendDraft';
import { useAppDispatch } from '@/hooks/useAppStore';

export interface SendAttempt {
  draftId: string;
  content: DraftContent;
  /** Undefined until the server has accepted the letter. */
  result: SendResult | undefined;
}

export function useSendDraft(draftId: string) {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const { mutate, reset, variables, data, isPending, isSuccess } = useMutation({
    mutationFn: ({ controller }: { content: DraftContent; controller: AbortController }) =>
      dispatch(sendDraft(draftId, controller.signal)),
    // A refusal can change the draft's state, and a timeout can hide a success.
    onError: () => void invalidateTags(queryClient, ['drafts', 'orders']),
    meta: { invalidates: ['letters', 'profile'] },
  });
  const attempt: SendAttempt | undefined =
    isPending || isSuccess ? { draftId, content: variables.content, result: data } : undefined;

  // Leaving the screen during an upload keeps the letter as a draft.
  const controller = variables?.controller;
  useEffect(() => () => controller?.abort(), [controller]);

  return {
    attempt,
    send: (content: DraftContent) => mutate({ content, controller: new AbortController() }),
    cancelSend: reset,
  };
}
