import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { LoadingState } from '@/components/feedback/LoadingState';
import { Text } from '@/components/Text';
import { selectDraft, selectUploadFraction } from '@/features/drafts/draftsSlice';
import { listPendingUploads } from '@/features/drafts/localDraft';
import { useAppSelector } from '@/hooks/useAppStore';
import type { RootState } from '@/store';
import { createThemedStyles, radii, spacing } from '@/theme';

function selectPendingUploads(state: RootState, draftId: string) {
  const draft = selectDraft(state, draftId);
  return draft ? listPendingUploads(draft) : [];
}

function selectPendingBytes(state: RootState, draftId: string): number {
  return selectPendingUploads(state, draftId).reduce((sum, { byteSize }) => sum + byteSize, 0);
}

function selectSentBytes(state: RootState, draftId: string): number {
  const [currentUpload] = selectPendingUploads(state, draftId);
  return (currentUpload?.byteSize ?? 0) * selectUploadFraction(state, draftId);
}

/** Send can be cancelled only while files upload. After that, the request may already be on its way. */
export function UploadProgress({ draftId, onCancel }: { draftId: string; onCancel(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pendingBytes = useAppSelector((state) => selectPendingBytes(state, draftId));
  const sentBytes = useAppSelector((state) => selectSentBytes(state, draftId));
  const [totalBytes] = useState(pendingBytes);
  if (pendingBytes === 0 || totalBytes === 0) return <LoadingState />;

  const percent = Math.max(0, Math.floor((100 * (totalBytes - pendingBytes + sentBytes)) / totalBytes));
  const label = t('composer.sending.uploading', { percent });
  return (
    <View style={styles.container}>
      <View role="progressbar" aria-label={label} style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text aria-hidden variant="caption" color="onSurfaceVariant" align="center">
        {label}
      </Text>
      <Button label={t('composer.sending.cancel')} variant="text" onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  track: {
    width: 230,
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.outlineVariant,
  },
  bar: { height: '100%', backgroundColor: colors.primary },
}));
