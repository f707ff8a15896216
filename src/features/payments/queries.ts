import { useMutation, useQuery } from '@tanstack/react-query';

import {
  getLetterAttachmentsOptions,
  getOrderOptions,
  listLetterOrdersOptions,
  removeOrderMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { createCheckout } from '@/api/generated/sdk.gen';
import { PERSISTED } from '@/api/queryClient';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';

const PENDING_POLL_INTERVAL_MS = 3000;

/** Polls while the order is pending, in case the live update is lost. */
export function useOrder(orderId: string) {
  return useQuery({
    ...getOrderOptions({ path: { order_id: orderId } }),
    refetchInterval: ({ state }) => state.data?.state === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

/** The caller's orders on a draft or letter, at most one of each kind. */
export function useLetterOrders(letterId: string) {
  return useQuery({ ...listLetterOrdersOptions({ path: { letter_id: letterId } }), ...PERSISTED });
}

export function useLetterAttachments(letterId: string) {
  return useQuery({ ...getLetterAttachmentsOptions({ path: { letter_id: letterId } }), ...PERSISTED });
}

export function useRemoveOrder() {
  return useMutation({ ...removeOrderMutation(), meta: { invalidates: ['orders', 'drafts', 'wallet'] } });
}

/** Hands off to the gateway's page. The mutation stays pending until that page closes. */
export function useCheckout(orderId: string) {
  const { openCheckout } = useDeviceAdapters();
  return useMutation({
    mutationFn: async () => {
      const { data } = await createCheckout({ path: { order_id: orderId } });
      await openCheckout(data.checkoutUrl, data.returnUrl);
    },
    meta: { invalidates: ['orders', 'drafts'], isErrorInline: true },
  });
}
