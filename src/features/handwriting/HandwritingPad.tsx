import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Drawing, MediaInfo, Stroke } from '@/api/generated/types.gen';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { useToast } from '@/components/feedback/ToastProvider';
import { TopBar } from '@/components/layout/TopBar';
import { saveLocalMedia } from '@/features/media/mediaThunks';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';
import { createThemedStyles } from '@/theme';
import { INK_COLORS } from '@/theme/ink';

import { cropImage } from './cropImage';
import { InkLayer } from './InkLayer';
import { PenToolbar } from './PenToolbar';
import { RuledSheet } from './RuledSheet';
import { StrokeInput } from './StrokeInput';
import { cropStrokes, measureInk, type Pen, PEN_SIZES, type Size } from './strokes';

const ENTER_DURATION_MS = 240;
const DEFAULT_PEN: Pen = { color: INK_COLORS.blue, size: PEN_SIZES.medium };
const NO_STROKES: Stroke[] = [];

interface HandwritingPadProps {
  /** Receives the local PNG and its strokes, both cropped to the ink. The caller then unmounts the pad. */
  onSave(media: MediaInfo, drawing: Drawing): void;
  onClose(): void;
}

/** A full-screen pad that is open while it is mounted. */
export function HandwritingPad(props: HandwritingPadProps) {
  // React Native's Keyboard.dismiss() does not know the rich-text editor.
  useEffect(() => void KeyboardController.dismiss(), []);
  return (
    <Portal>
      <PadContent {...props} />
    </Portal>
  );
}

function PadContent({ onSave, onClose }: HandwritingPadProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const confirm = useConfirm();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const { captureView } = useDeviceAdapters();
  const inkView = useRef<View>(null);
  const [sheet, setSheet] = useState<Size>({ width: 1, height: 1 });
  const [pen, setPen] = useState(DEFAULT_PEN);
  // Each entry is the whole sheet after one action, so that Undo also reverses Clear.
  const [history, setHistory] = useState<Stroke[][]>([]);
  const strokes = history.at(-1) ?? NO_STROKES;
  const hasInk = strokes.length > 0;

  const save = useMutation({
    async mutationFn(view: View) {
      const bounds = measureInk(strokes, sheet);
      const { uri, width, height } = await cropImage(await captureView(view), sheet, bounds);
      const media = await dispatch(saveLocalMedia(uri, { kind: 'image', width, height }));
      return { media, drawing: cropStrokes(strokes, bounds) };
    },
    onSuccess: ({ media, drawing }) => onSave(media, drawing),
    meta: { isErrorInline: true },
    onError: () => showToast(t('handwriting.saveFailed'), 'error'),
  });

  async function requestClose() {
    const isConfirmed =
      !hasInk ||
      (await confirm({
        title: t('handwriting.discardTitle'),
        message: t('handwriting.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('handwriting.keepWriting'),
        isDestructive: true,
      }));
    if (isConfirmed) onClose();
  }

  const addStroke = (stroke: Stroke) => setHistory((states) => [...states, [...(states.at(-1) ?? []), stroke]]);

  return (
    <Modal visible onDismiss={requestClose} style={styles.modal} contentContainerStyle={styles.modalContent}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={t('handwriting.title')}
        entering={SlideInDown.duration(ENTER_DURATION_MS)}
        style={[styles.pad, { paddingTop: top }, save.isPending && styles.locked]}
      >
        <TopBar
          isModal
          title={t('handwriting.title')}
          onBack={requestClose}
          actions={
            <Button
              isCompact
              label={t('media.addToLetter')}
              isDisabled={!hasInk}
              isLoading={save.isPending}
              onPress={() => inkView.current && save.mutate(inkView.current)}
            />
          }
        />
        <RuledSheet height={sheet.height} hint={history.length > 0 ? null : t('handwriting.hint')} onResize={setSheet}>
          <View ref={inkView} collapsable={false} style={StyleSheet.absoluteFill}>
            <InkLayer {...sheet} strokes={strokes} />
          </View>
          <StrokeInput pen={pen} sheet={sheet} onStrokeEnd={addStroke} />
        </RuledSheet>
        <PenToolbar
          pen={pen}
          canUndo={history.length > 0}
          canClear={hasInk}
          onChangePen={setPen}
          onUndo={() => setHistory(history.slice(0, -1))}
          onClear={() => setHistory([...history, NO_STROKES])}
        />
      </Animated.View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
  modal: { marginTop: 0, marginBottom: 0 },
  modalContent: { height: '100%' },
  pad: { flex: 1, backgroundColor: dark ? colors.background : colors.surfaceVariant },
  locked: { pointerEvents: 'none' },
}));
