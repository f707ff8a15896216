import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostalAddress } from '@/api/generated/types.gen';
import { Envelope } from '@/components/artwork/Envelope';
import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { updateDraft } from '@/features/drafts/draftThunks';
import { useDraftField } from '@/features/drafts/hooks';
import { useServerConfig } from '@/features/profile/queries';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { useAppDispatch } from '@/hooks/useAppStore';

import { AddressStep } from './AddressStep';
import { PrintReviewStep } from './PrintReviewStep';
import { useAddressForm } from './useAddressForm';

/** The address, then the printed pages, so that nobody pays before seeing them. */
export function PrintScreen() {
  const { t } = useTranslation();
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const dispatch = useAppDispatch();
  const formatMoney = useFormatMoney();
  const config = useServerConfig();
  const recipient = useDraftField(draftId, 'recipient');
  const { form, ordering } = useAddressForm(draftId);
  const [address, setAddress] = useState<PostalAddress>();

  const submitForm = form.handleSubmit((values) => {
    if (!recipient || recipient.kind === 'address') {
      dispatch(updateDraft(draftId, { recipient: { kind: 'address', id: null, name: values.name } }));
    }
    setAddress(values);
  });

  return (
    <Screen>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      {!address && <TopBar isModal title={t('goods.address.title')} />}
      {!config.data && <QueryFallback query={config} />}
      {config.data && !address && (
        <>
          <AddressStep
            draftId={draftId}
            form={form}
            picture={<Envelope width={96} />}
            title={t('goods.print.title')}
            priceLabel={t('goods.priceWithPostage', { price: formatMoney(config.data.printFeeCents) })}
          />
          <BottomBar>
            <Button label={t('goods.print.preview')} onPress={submitForm} />
          </BottomBar>
        </>
      )}
      {config.data && address && (
        <PrintReviewStep
          draftId={draftId}
          address={address}
          feeCents={config.data.printFeeCents}
          ordering={ordering}
          onBack={() => setAddress(undefined)}
        />
      )}
    </Screen>
  );
}
