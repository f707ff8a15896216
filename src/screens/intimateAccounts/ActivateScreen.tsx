import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { t as translate } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { describeError } from '@/api/errors';
import { ACTIVATION_CODE_LENGTH } from '@/api/generated/limits';
import { Envelope } from '@/components/artwork/Envelope';
import { Button } from '@/components/Button';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormTextField } from '@/components/form/FormTextField';
import { BottomBar } from '@/components/layout/BottomBar';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { QrScannerView } from '@/components/QrScannerView';
import { extractActivationCode } from '@/features/intimateAccounts/activationCode';
import { useActivateIntimateAccount } from '@/features/intimateAccounts/queries';
import { formatCode } from '@/lib/text';
import { fonts, spacing } from '@/theme';

const activationSchema = z.object({
  code: z
    .string()
    .transform(extractActivationCode)
    .pipe(z.string({ error: () => translate('intimate.activate.wrongLength', { length: ACTIVATION_CODE_LENGTH }) })),
});

/** An activation link opens this screen with `code` filled in. The user still confirms, since a code works only once. */
export function ActivateScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const activateAccount = useActivateIntimateAccount();
  const params = useLocalSearchParams();
  const linkedCode = extractActivationCode(String(params.code ?? ''));
  const [isScanning, setIsScanning] = useState(false);
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(activationSchema),
    values: { code: linkedCode ? formatCode(linkedCode) : '' },
  });

  const submitForm = handleSubmit((body) =>
    activateAccount.mutate(
      { body },
      {
        onSuccess: ({ id }) => {
          showToast(t('intimate.activate.success'));
          router.replace(`/intimate-accounts/${id}`);
        },
        onError: (error) => setError('code', { message: describeError(error) }),
      },
    ),
  );

  const handleScan = (text: string) => {
    setIsScanning(false);
    const code = extractActivationCode(text);
    if (!code) return setError('code', { message: t('intimate.activate.notAnActivationCode') });
    setValue('code', formatCode(code));
    void submitForm();
  };

  return (
    <Screen>
      <TopBar />
      <ScrollBody contentContainerStyle={styles.body}>
        <PageTitle title={t('intimate.activate.title')} subtitle={t('intimate.activate.subtitle')} />
        <FormTextField
          control={control}
          name="code"
          label={t('intimate.code.title')}
          placeholder={t('intimate.activate.placeholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={() => !activateAccount.isPending && void submitForm()}
          style={styles.input}
        />
        <Button
          variant="outlined"
          icon="scan-outline"
          label={t('intimate.activate.scan')}
          onPress={() => setIsScanning(true)}
        />
        <View style={styles.picture}>
          <Envelope width={190} />
        </View>
      </ScrollBody>
      <BottomBar>
        <Button label={t('intimate.activate.submit')} isLoading={activateAccount.isPending} onPress={submitForm} />
      </BottomBar>
      {isScanning && (
        <BottomSheet title={t('intimate.activate.scan')} onClose={() => setIsScanning(false)}>
          <QrScannerView onScan={handleScan} />
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  input: { minHeight: 64, fontFamily: fonts.sansMedium, fontSize: 24, letterSpacing: 3, textAlign: 'center' },
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: spacing.gutter },
});
