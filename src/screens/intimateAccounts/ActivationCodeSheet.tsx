import { createURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ACTIVATION_CODE_TTL_DAYS, ACTIVATION_UNDO_DAYS } from '@/api/generated/limits';
import type { IntimateAccountDetail } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { QrCode } from '@/components/QrCode';
import { Text } from '@/components/Text';
import { useCreateActivationCode } from '@/features/intimateAccounts/queries';
import { formatDate } from '@/i18n/format';
import { formatCode } from '@/lib/text';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';
import { fonts, spacing } from '@/theme';

const createActivationLink = (code: string) => createURL('activate', { queryParams: { code } });

export function ActivationCodeSheet({ account, onClose }: { account: IntimateAccountDetail; onClose(): void }) {
  const { t } = useTranslation();
  const { shareText } = useDeviceAdapters();
  const createCode = useCreateActivationCode();
  const activationCode = createCode.data ?? account.activationCode;

  const shareCode = (code: string) =>
    shareText(t('intimate.code.shareText', { link: createActivationLink(code), code: formatCode(code) }));

  return (
    <BottomSheet
      title={t('intimate.code.title')}
      onClose={onClose}
      footer={
        <>
          {activationCode && (
            <Button icon="share-outline" label={t('common.share')} onPress={() => shareCode(activationCode.code)} />
          )}
          <Button
            variant={activationCode ? 'text' : 'filled'}
            label={activationCode ? t('intimate.code.replace') : t('intimate.code.create')}
            isLoading={createCode.isPending}
            onPress={() => createCode.mutate({ path: { account_id: account.id } })}
          />
        </>
      }
    >
      <Banner icon="key-outline" tone="warning" message={t('intimate.code.warning')} />
      {activationCode ? (
        <View style={styles.details}>
          <Text selectable variant="display" align="center" maxFontSizeMultiplier={1.2} style={styles.code}>
            {formatCode(activationCode.code)}
          </Text>
          <QrCode value={createActivationLink(activationCode.code)} />
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t('intimate.code.validUntil', { date: formatDate(activationCode.expiresAt, 'dayAndTime') })}
          </Text>
        </View>
      ) : (
        <Text color="onSurfaceVariant">
          {t('intimate.code.explanation', { days: ACTIVATION_CODE_TTL_DAYS, undoDays: ACTIVATION_UNDO_DAYS })}
        </Text>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg, paddingTop: spacing.xs },
  code: { fontFamily: fonts.sansMedium, letterSpacing: 3 },
});
