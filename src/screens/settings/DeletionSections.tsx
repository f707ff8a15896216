import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DeletionPreview } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { useFormatMoney } from '@/features/wallet/useFormatMoney';
import { spacing } from '@/theme';

export function DeletionPreparations({ preview }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  return (
    <>
      {preview.blockers.map((blocker) => (
        <Banner
          key={blocker}
          tone="warning"
          icon="hourglass-outline"
          message={t(`deletion.blockers.${blocker}`)}
          style={styles.blocker}
        />
      ))}
      <SectionHeading title={t('deletion.beforeYouGo')} />
      <ListRow
        icon="download-outline"
        title={t('sharing.export.title')}
        subtitle={t('deletion.exportHint')}
        onPress={() => router.push('/settings/export')}
      />
      {preview.unactivatedAccounts.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="heart-circle-outline"
          title={t('deletion.handOver', { name })}
          subtitle={t('deletion.handOverHint')}
          onPress={() => router.push(`/intimate-accounts/${id}`)}
        />
      ))}
      {preview.balanceCents > 0 && (
        <ListRow
          icon="wallet-outline"
          title={t('deletion.withdraw', { amount: formatMoney(preview.balanceCents) })}
          subtitle={t('deletion.withdrawHint')}
          onPress={() => router.push('/wallet/withdraw')}
        />
      )}
    </>
  );
}

export function DeletionEffects({ preview: { draftCount, scheduledCount } }: { preview: DeletionPreview }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('deletion.effects')} />
      {scheduledCount > 0 && <ListRow icon="time-outline" title={t('deletion.scheduled', { count: scheduledCount })} />}
      {draftCount > 0 && <ListRow icon="document-outline" title={t('deletion.drafts', { count: draftCount })} />}
      <ListRow icon="trash-outline" title={t('deletion.removed')} subtitle={t('deletion.removedHint')} />
      <ListRow icon="mail-outline" title={t('deletion.kept')} subtitle={t('deletion.keptHint')} />
    </>
  );
}

const styles = StyleSheet.create({ blocker: { marginTop: spacing.sm } });
