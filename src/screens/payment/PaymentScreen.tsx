import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useOrder } from '@/features/payments/queries';
import { goBack } from '@/lib/navigation';

import { PaymentResult } from './PaymentResult';
import { PendingPayment } from './PendingPayment';

export function PaymentScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  const order = query.data;

  const returnToCaller = () => {
    // If the gateway's return link restarted the app, no Composer is below this screen.
    if (order?.letterId && !router.canGoBack()) {
      router.replace({ pathname: '/compose', params: { draftId: order.letterId } });
    } else {
      goBack();
    }
  };

  return (
    <Screen>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <TopBar isModal title={t('money.payment.title')} onBack={returnToCaller} />
      {!order && <QueryFallback query={query} />}
      {order?.state === 'pending' && <PendingPayment order={order} onCancelled={returnToCaller} />}
      {order && order.state !== 'pending' && <PaymentResult order={order} onDone={returnToCaller} />}
    </Screen>
  );
}
