import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { describeError } from '@/api/errors';
import { getOrderQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { createOrder } from '@/api/generated/sdk.gen';
import type { OrderInput } from '@/api/generated/types.gen';
import { syncDraft } from '@/features/drafts/pushDrafts';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useIsOnline } from '@/hooks/useIsOnline';

export type OrderItem = OrderInput['item'];

export interface PlaceOrderOptions {
  /** Runs before the Payment screen opens. A sheet closes itself here. */
  onCreated?(): void;
  /** Puts the Payment screen in place of the current screen, so that it returns to the one below. */
  replacesScreen?: boolean;
}

export function getPaymentPath(orderId: string): string {
  return `/payment/${orderId}`;
}

/** Creates an order and opens the Payment screen, which comes back to the caller. The caller shows `errorMessage`. */
export function usePlaceOrder({ onCreated, replacesScreen }: PlaceOrderOptions = {}) {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { getId, resetId } = useIdempotencyKey();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (item: OrderItem) => {
      if ('letterId' in item) await dispatch(syncDraft(item.letterId));
      return (await createOrder({ body: { id: getId(item), item } })).data;
    },
    meta: { invalidates: ['orders'], isErrorInline: true },
  });

  // A callback given to `mutate` does not run after unmount, so a closed sheet opens no screen.
  const placeOrder = (item: OrderItem) =>
    mutate(item, {
      onSuccess: (order) => {
        resetId();
        queryClient.setQueryData(getOrderQueryKey({ path: { order_id: order.id } }), order);
        onCreated?.();
        (replacesScreen ? router.replace : router.push)(getPaymentPath(order.id));
      },
    });

  return { placeOrder, isPending, isDisabled: !isOnline, errorMessage: error ? describeError(error) : undefined };
}
