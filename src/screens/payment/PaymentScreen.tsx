import { useNavigationState } from '@react-navigation/native';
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
  const hasComposerBelow = useNavigationState(({ routes }) => routes.at(-2)?.name === 'compose');

  const finishPayment = () => {
    // After a restart or a link, the Composer that started the payment is not in the stack.
    if (order?.letterId && !hasComposerBelow) {
      router.replace({ pathname: '/compose', params: { draftId: order.letterId } });
    } else {
      goBack();
    }
  };

  return (
    <Screen>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      <TopBar isModal title={t('money.payment.title')} />
      {!order && <QueryFallback query={query} />}
      {order?.state === 'pending' && <PendingPayment order={order} onCancelled={goBack} />}
      {order && order.state !== 'pending' && <PaymentResult order={order} onDone={finishPayment} />}
    </Screen>
  );
}
