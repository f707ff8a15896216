import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PRINT_PAGES } from '@/api/generated/limits';
import type { PrintPreview } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { PaginatedList } from '@/components/PaginatedList';
import { Text } from '@/components/Text';
import type { usePrintPreview } from '@/features/goods/queries';
import { shadows, spacing } from '@/theme';

const A5_ASPECT_RATIO = 148 / 210;

export function PrintPages({ preview, header }: { preview: ReturnType<typeof usePrintPreview>; header?: ReactNode }) {
  const { t } = useTranslation();
  const firstBatch = preview.data?.pages[0];
  return (
    <PaginatedList
      query={preview}
      header={
        <View style={styles.header}>
          {header}
          {firstBatch && <PrintNotices preview={firstBatch} />}
        </View>
      }
      renderItem={({ pageNumber, imageUri }) => (
        <View style={styles.page}>
          <Image
            source={{ uri: imageUri }}
            cachePolicy="none"
            recyclingKey={String(pageNumber)}
            accessible
            accessibilityLabel={t('goods.print.pageLabel', { pageNumber })}
            style={styles.image}
          />
        </View>
      )}
      emptyState={<View />}
    />
  );
}

function PrintNotices({ preview: { pageCount, unprintableCharacters, hasRecordings } }: { preview: PrintPreview }) {
  const { t } = useTranslation();
  return (
    <>
      {pageCount > MAX_PRINT_PAGES && (
        <Banner
          icon="documents-outline"
          tone="warning"
          message={t('goods.print.tooLong', { limit: MAX_PRINT_PAGES })}
        />
      )}
      {unprintableCharacters.length > 0 && (
        <Banner
          icon="text-outline"
          tone="warning"
          message={t('goods.print.unprintable', { characters: unprintableCharacters.join(' ') })}
        />
      )}
      {hasRecordings && <Banner icon="qr-code-outline" message={t('goods.print.recordings')} />}
      <View style={styles.summary}>
        <Text variant="heading">{t('goods.print.pageCount', { count: pageCount })}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {t('goods.print.note')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  summary: { gap: 2, paddingTop: spacing.sm },
  page: { marginBottom: spacing.lg, boxShadow: shadows.paper },
  image: { width: '100%', aspectRatio: A5_ASPECT_RATIO },
});
