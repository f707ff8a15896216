import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { selectDraft, selectIsStorageFailing } from '@/features/drafts/draftsSlice';
import { hasUnsyncedChanges, isBlank, isDisposable } from '@/features/drafts/localDraft';
import { useIsPickingMedia } from '@/features/media/usePickMedia';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { goBack } from '@/lib/navigation';
import type { RootState } from '@/store';
import { spacing } from '@/theme';

function selectSaveStatus(state: RootState, draftId: string, isOnline: boolean) {
  const draft = selectDraft(state, draftId);
  if (!draft || isDisposable(draft)) return 'new';
  if (!hasUnsyncedChanges(draft)) return 'saved';
  if (selectIsStorageFailing(state)) return 'notSaved';
  return isOnline ? 'saved' : 'savedOnPhone';
}

export function ComposerTopBar({ draftId, onSend }: { draftId: string; onSend(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isPickingMedia = useIsPickingMedia();
  const saveStatus = useAppSelector((state) => selectSaveStatus(state, draftId, isOnline));
  const isBlankDraft = useAppSelector((state) => {
    const draft = selectDraft(state, draftId);
    return !draft || isBlank(draft);
  });

  const openPreview = () => router.push({ pathname: '/preview', params: { draftId } });

  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t('common.close')} onPress={goBack} />
      <Text
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.status}
      >
        {t(`composer.status.${saveStatus}`)}
      </Text>
      <Button label={t('composer.preview')} variant="text" isCompact isDisabled={isBlankDraft} onPress={openPreview} />
      <Button
        label={t('composer.send')}
        isCompact
        isDisabled={!isOnline || isPickingMedia}
        onPress={onSend}
        style={styles.send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs, paddingRight: 14 },
  status: { flex: 1 },
  send: { minWidth: 72 },
});
