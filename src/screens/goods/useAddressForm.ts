import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useConfirmDiscard } from '@/components/feedback/useConfirmDiscard';
import { getDeviceCountryCode } from '@/components/form/countries';
import { useDraftField } from '@/features/drafts/hooks';
import { addressSchema } from '@/features/goods/address';
import { usePlaceOrder } from '@/features/payments/usePlaceOrder';

export type AddressForm = ReturnType<typeof useAddressForm>['form'];

/** Returns the address form of a draft's gift or print, and the order that ends it. Leaving earlier asks first. */
export function useAddressForm(draftId: string) {
  const recipient = useDraftField(draftId, 'recipient');
  const form = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: {
      // A nickname such as "Dad" is no name for a courier, so only a postal recipient's name is prefilled.
      name: recipient?.kind === 'address' ? recipient.name : '',
      line1: '',
      line2: '',
      city: '',
      region: '',
      postcode: '',
      country: getDeviceCountryCode(),
      phone: '',
    },
  });
  const [isOrdered, setIsOrdered] = useState(false);
  const ordering = usePlaceOrder({ replacesScreen: true, onCreated: () => setIsOrdered(true) });
  useConfirmDiscard(form.formState.isDirty && !isOrdered && !ordering.isPending);
  return { form, ordering };
}
