import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import type { ExportSummary } from '@/api/generated/types.gen';
import { Envelope } from '@/components/artwork/Envelope';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { BottomBar } from '@/components/layout/BottomBar';
import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { TopBar } from '@/components/layout/TopBar';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useDownloadExport, useLatestExport, useStartExport } from '@/features/account/queries';
import { formatDate, formatNumber } from '@/i18n/format';
import { toMegabytes } from '@/lib/bytes';
import { radii, spacing } from '@/theme';

const CONTENTS = [
  { key: 'letters', icon: 'mail-open-outline' },
  { key: 'media', icon: 'images-outline' },
  { key: 'data', icon: 'code-slash-outline' },
] as const;

export function ExportScreen() {
  const { t } = useTranslation();
  const latest = useLatestExport();
  return (
    <Screen>
      <TopBar />
      {latest.data ? (
        <>
          <ScrollBody>
            <PageTitle title={t('sharing.export.title')} subtitle={t('sharing.export.subtitle')} />
            <View style={styles.picture}>
              <Envelope width={190} />
            </View>
            {CONTENTS.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`sharing.export.contents.${key}.title`)}
                subtitle={t(`sharing.export.contents.${key}.hint`)}
              />
            ))}
          </ScrollBody>
          <BottomBar>
            <ExportControls summary={latest.data.export} />
          </BottomBar>
        </>
      ) : (
        <QueryFallback query={latest} />
      )}
    </Screen>
  );
}

function ExportControls({ summary }: { summary: ExportSummary | null }) {
  const { t } = useTranslation();
  const startExport = useStartExport();
  const downloadExport = useDownloadExport();
  const startProps = { isLoading: startExport.isPending, onPress: () => startExport.mutate({}) };

  if (summary?.state === 'building') {
    const label = t('sharing.export.building', { percent: summary.progressPercent });
    return (
      <>
        <Text variant="label">{label}</Text>
        <View style={styles.progress}>
          <ProgressBar aria-label={label} progress={summary.progressPercent / 100} style={styles.progress} />
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {t('sharing.export.buildingHint')}
        </Text>
      </>
    );
  }
  if (summary?.state === 'ready') {
    const megabytes = formatNumber(Math.ceil(toMegabytes(summary.byteSize ?? 0)));
    return (
      <>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('sharing.export.ready', {
            megabytes,
            createdAt: formatDate(summary.createdAt, 'dayAndTime'),
            expiresAt: formatDate(summary.expiresAt, 'day'),
          })}
        </Text>
        <Button
          icon="download-outline"
          label={t('sharing.export.download')}
          isLoading={downloadExport.isPending}
          onPress={() => downloadExport.mutate()}
        />
        <Button variant="text" isCompact label={t('sharing.export.restart')} {...startProps} />
      </>
    );
  }
  return (
    <>
      {summary && <Banner tone="warning" icon="alert-circle-outline" message={t('sharing.export.failed')} />}
      <Button label={t('sharing.export.start')} {...startProps} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', paddingVertical: spacing.xl },
  progress: { height: 6, borderRadius: radii.full },
});
