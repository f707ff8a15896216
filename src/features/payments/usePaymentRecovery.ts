import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { listPendingOrdersOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { OrderDetail } from '@/api/generated/types.gen';
import { useStableCallback } from '@/hooks/useStableCallback';

import { getPaymentPath } from './usePlaceOrder';

/** At start-up, reopens a payment that was in progress when the app was killed. */
export function usePaymentRecovery(): void {
  const queryClient = useQueryClient();
  const pathname = usePathname();

  const resumePayment = useStableCallback(([order]: OrderDetail[]) => {
    // On any other screen, a link or the user has already chosen where to go.
    if (order && pathname === '/') router.push(getPaymentPath(order.id));
  });

  useEffect(() => {
    // If the request fails, the draft still shows its unfinished payment.
    queryClient.fetchQuery(listPendingOrdersOptions()).then(resumePayment, () => undefined);
  }, [queryClient, resumePayment]);
}
