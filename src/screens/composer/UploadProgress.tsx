import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button } from '@/components/Button';
import { LoadingState } from '@/components/feedback/LoadingState';
import { Text } from '@/components/Text';
import { selectDraft, selectUploadFraction } from '@/features/drafts/draftsSlice';
import { listPendingUploads } from '@/features/drafts/localDraft';
import { useAppSelector } from '@/hooks/useAppStore';
import { sumBy } from '@/lib/numbers';
import type { RootState } from '@/store';
import { createThemedStyles, radii, spacing } from '@/theme';

function selectPendingUploads(state: RootState, draftId: string) {
  const draft = selectDraft(state, draftId);
  return draft ? listPendingUploads(draft) : [];
}

function selectPendingBytes(state: RootState, draftId: string): number {
  return sumBy(selectPendingUploads(state, draftId), ({ byteSize }) => byteSize);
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
      <View style={styles.progress}>
        <ProgressBar aria-label={label} progress={percent / 100} style={styles.track} />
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
  progress: { width: 230, height: 6 },
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.outlineVariant },
}));
