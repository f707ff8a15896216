import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostalAddress } from '@/api/generated/types.gen';
import { getCountryName } from '@/components/form/countries';
import { CountrySheet } from '@/components/form/CountrySheet';
import { FormTextField } from '@/components/form/FormTextField';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, spacing } from '@/theme';

import { RecentAddresses } from './RecentAddresses';
import type { AddressForm } from './useAddressForm';

type TextFieldName = Exclude<keyof PostalAddress, 'country'>;

export function AddressFields({ form }: { form: AddressForm }) {
  const { t } = useTranslation();
  const styles = useStyles();

  // The fields offer no autofill, which would enter the writer's own address.
  const getFieldProps = (name: TextFieldName, nextName?: TextFieldName) =>
    ({
      control: form.control,
      name,
      label: t(`goods.address.fields.${name}`),
      autoComplete: 'off',
      autoCorrect: false,
      autoCapitalize: 'words',
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => nextName && form.setFocus(nextName),
    }) as const;
  const optional = t('goods.address.optional');

  return (
    <View style={styles.fields}>
      <RecentAddresses onSelect={(address) => form.reset(address, { keepDefaultValues: true })} />
      <CountryField form={form} />
      <FormTextField {...getFieldProps('name', 'line1')} />
      <FormTextField {...getFieldProps('line1', 'line2')} />
      <FormTextField {...getFieldProps('line2', 'city')} placeholder={optional} />
      <FormTextField {...getFieldProps('city', 'region')} />
      <View style={styles.pair}>
        <View style={styles.half}>
          <FormTextField {...getFieldProps('region', 'postcode')} placeholder={optional} />
        </View>
        <View style={styles.half}>
          <FormTextField
            {...getFieldProps('postcode', 'phone')}
            autoCapitalize="characters"
            placeholder={t('goods.address.postcodePlaceholder')}
          />
        </View>
      </View>
      <FormTextField
        {...getFieldProps('phone')}
        keyboardType="phone-pad"
        placeholder={optional}
        hint={t('goods.address.phoneHint')}
      />
    </View>
  );
}

function CountryField({ form }: { form: AddressForm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const { field } = useController({ control: form.control, name: 'country' });
  const label = t('controls.country');
  const countryName = getCountryName(field.value);
  return (
    <View style={styles.country}>
      <Text aria-hidden variant="control" color="onSurfaceVariant">
        {label}
      </Text>
      <Touchable aria-label={`${label}: ${countryName}`} onPress={() => setIsOpen(true)} style={styles.countryBox}>
        <Text variant="input" style={styles.half}>
          {countryName}
        </Text>
        <Icon name="chevron-down" size={18} color="onSurfaceVariant" />
      </Touchable>
      {isOpen && <CountrySheet onSelect={field.onChange} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fields: { gap: spacing.md },
  pair: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
  country: { gap: 6 },
  countryBox: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
}));
