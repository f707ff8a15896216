import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { CatalogueGift } from '@/api/generated/types.gen';
import { Screen } from '@/components/layout/Screen';

import { GiftAddressStep } from './GiftAddressStep';
import { GiftCatalogue } from './GiftCatalogue';
import { useAddressForm } from './useAddressForm';

/** The catalogue, then the address. Both are one screen, so that choosing another gift keeps what was typed. */
export function GiftScreen() {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const [gift, setGift] = useState<CatalogueGift>();
  const addressForm = useAddressForm(draftId);
  return (
    <Screen>
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      {gift ? (
        <GiftAddressStep draftId={draftId} gift={gift} {...addressForm} onBack={() => setGift(undefined)} />
      ) : (
        <GiftCatalogue onSelect={setGift} />
      )}
    </Screen>
  );
}
