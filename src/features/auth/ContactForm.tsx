import { zodResolver } from '@hookform/resolvers/zod';
import { t as translate } from 'i18next';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { describeError, getErrorCode, isTransientError } from '@/api/errors';
import { type ContactInput, ContactKind } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { getDeviceCountryCode } from '@/components/form/countries';
import { FormTextField } from '@/components/form/FormTextField';
import { TabStrip } from '@/components/TabStrip';
import { getCurrentLanguage } from '@/i18n';
import { formatMinutesAndSeconds } from '@/lib/duration';
import { spacing } from '@/theme';

import { CallingCodeButton } from './CallingCodeButton';
import { useRequestCode } from './queries';

const contactSchema = z.object({
  value: z
    .string()
    .trim()
    .min(1, { error: () => translate('common.required') }),
  region: z.string(),
});

const INPUT_PROPS = {
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
} as const;

interface ContactFormProps {
  initialContact: ContactInput;
  /** Receives the contact in the server's canonical form. */
  onCodeSent(contact: ContactInput): void;
}

export function ContactForm({ initialContact, onCodeSent }: ContactFormProps) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(initialContact.kind);
  const { mutation: requestCode, waitSeconds } = useRequestCode();
  const { control, handleSubmit, setValue, setError, clearErrors } = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { value: initialContact.value, region: initialContact.region ?? getDeviceCountryCode() },
  });
  const region = useWatch({ control, name: 'region' });
  const canRetry = isTransientError(requestCode.error);

  const submitForm = handleSubmit((values) =>
    requestCode.mutate(
      { body: { contact: { kind, ...values }, language: getCurrentLanguage() } },
      {
        onSuccess: ({ normalizedContact }) => onCodeSent({ kind, value: normalizedContact, region }),
        onError: (error) => {
          if (isTransientError(error) || getErrorCode(error) === 'rate_limited') return;
          setError('value', { message: describeError(error) });
        },
      },
    ),
  );

  return (
    <View style={styles.form}>
      <TabStrip
        tabs={Object.values(ContactKind).map((value) => ({ value, label: t(`auth.${value}.tab`) }))}
        selectedValue={kind}
        onSelect={(selectedKind) => {
          setKind(selectedKind);
          clearErrors();
        }}
      />
      <FormTextField
        key={kind}
        control={control}
        name="value"
        label={t(`auth.${kind}.label`)}
        isLabelHidden
        placeholder={t(`auth.${kind}.label`)}
        hint={t(`auth.${kind}.hint`)}
        leading={
          kind === 'phone' && <CallingCodeButton countryCode={region} onChange={(code) => setValue('region', code)} />
        }
        returnKeyType="send"
        onSubmitEditing={() => !requestCode.isPending && void submitForm()}
        {...INPUT_PROPS[kind]}
      />
      {canRetry && <Banner tone="warning" icon="cloud-offline-outline" message={describeError(requestCode.error)} />}
      {waitSeconds > 0 && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          message={t('auth.wait', { time: formatMinutesAndSeconds(waitSeconds) })}
        />
      )}
      <Button
        label={canRetry ? t('common.retry') : t('auth.sendCode')}
        isLoading={requestCode.isPending}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.gutter } });
