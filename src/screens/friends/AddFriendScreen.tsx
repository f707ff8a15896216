import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { t as translate } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { describeError } from '@/api/errors';
import { Button } from '@/components/Button';
import { useToast } from '@/components/feedback/ToastProvider';
import { FormTextField } from '@/components/form/FormTextField';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { QrScannerView } from '@/components/QrScannerView';
import { extractPublicId } from '@/features/friends/publicId';
import { useSendFriendRequest } from '@/features/friends/queries';
import { useOfferNotifications } from '@/features/notifications/useOfferNotifications';
import { goBack } from '@/lib/navigation';
import { formatCode } from '@/lib/text';
import { spacing } from '@/theme';

import { OwnIdCard } from './OwnIdCard';

const requestSchema = z.object({
  publicId: z
    .string()
    .transform(extractPublicId)
    .pipe(z.string({ error: () => translate('friends.malformedId') })),
});

/** A friend link opens this screen with `id` filled in. The user still confirms, since any page can hold such a link. */
export function AddFriendScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const offerNotifications = useOfferNotifications();
  const sendRequest = useSendFriendRequest();
  const { id: linkedId } = useLocalSearchParams<{ id?: string }>();
  const [isScanning, setIsScanning] = useState(false);
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(requestSchema),
    defaultValues: { publicId: linkedId ? formatCode(linkedId) : '' },
  });

  const submitForm = handleSubmit((body) =>
    sendRequest.mutate(
      { body },
      {
        onSuccess: ({ user: { nickname }, status }) => {
          showToast(t(`friends.requestResult.${status}`, { nickname }));
          goBack();
          void offerNotifications('friendAdded');
        },
        onError: (error) => setError('publicId', { message: describeError(error) }),
      },
    ),
  );

  const handleScan = (text: string) => {
    setIsScanning(false);
    const publicId = extractPublicId(text);
    if (!publicId) return setError('publicId', { message: t('friends.foreignQrCode') });
    setValue('publicId', formatCode(publicId));
    void submitForm();
  };

  return (
    <Screen>
      <TopBar title={t('friends.add')} />
      <ScrollBody contentContainerStyle={styles.body}>
        <FormTextField
          control={control}
          name="publicId"
          label={t('friends.theirId')}
          hint={t('friends.theirIdHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => !sendRequest.isPending && void submitForm()}
        />
        <Button label={t('friends.sendRequest')} isLoading={sendRequest.isPending} onPress={submitForm} />
        <Button variant="outlined" icon="scan-outline" label={t('friends.scan')} onPress={() => setIsScanning(true)} />
        <OwnIdCard />
      </ScrollBody>
      {isScanning && (
        <BottomSheet title={t('friends.scan')} onClose={() => setIsScanning(false)}>
          <QrScannerView onScan={handleScan} />
        </BottomSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.md, paddingTop: spacing.sm } });
