import { Stack, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Screen } from '@/components/layout/Screen';
import { selectDraft } from '@/features/drafts/draftsSlice';
import { useAppSelector } from '@/hooks/useAppStore';

import { DraftEditor } from './DraftEditor';
import { MissingDraft } from './MissingDraft';
import { SendProgress } from './SendProgress';
import { useComposerDraft } from './useComposerDraft';
import { useSendDraft } from './useSendDraft';

export function ComposerScreen() {
  const draftId = useComposerDraft();
  const hasDraft = useAppSelector((state) => selectDraft(state, draftId)?.isDeleted === false);
  const { send, cancelSend, attempt } = useSendDraft(draftId);
  // React Native does not know the rich-text editor, so it would leave the keyboard open over the next screen.
  useFocusEffect(useCallback(() => () => void KeyboardController.dismiss(), []));

  return (
    <Screen background="surfaceVariant">
      <Stack.Screen options={{ animation: 'slide_from_bottom' }} />
      {attempt ? (
        <SendProgress attempt={attempt} onCancel={cancelSend} />
      ) : (
        <View style={styles.fill}>{hasDraft ? <DraftEditor draftId={draftId} onSend={send} /> : <MissingDraft />}</View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
