import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Drawing, HandwritingElement, MediaInfo } from '@/api/generated/types.gen';
import { MediaImage } from '@/features/media/MediaImage';
import { useStableCallback } from '@/hooks/useStableCallback';
import { clamp } from '@/lib/numbers';

import { InkLayer } from './InkLayer';
import { countPoints, truncateStrokes } from './strokes';

const REPLAY_MS_PER_POINT = 3;
const MIN_REPLAY_MS = 800;
const MAX_REPLAY_MS = 2500;

interface HandwritingViewProps {
  element: HandwritingElement;
  media?: MediaInfo;
  /** Draws the strokes in order. A tap or reduced motion ends the replay at once. */
  isReplaying?: boolean;
  onReplayEnd?(): void;
}

/** Shows handwriting at the size at which it was written, or smaller. It belongs on light paper. */
export function HandwritingView({ element, media, isReplaying = false, onReplayEnd }: HandwritingViewProps) {
  const { t } = useTranslation();
  const { drawing } = element;
  return (
    <View style={[styles.frame, { maxWidth: drawing.width }]}>
      <MediaImage
        mediaKey={media?.key ?? element.mediaKey}
        variant="full"
        contentFit="contain"
        accessibilityLabel={t('handwriting.title')}
        placeholder={<InkLayer {...drawing} />}
        style={{ aspectRatio: drawing.width / drawing.height, opacity: isReplaying ? 0 : 1 }}
      />
      {isReplaying && <Replay drawing={drawing} onEnd={() => onReplayEnd?.()} />}
    </View>
  );
}

function Replay({ drawing, onEnd }: { drawing: Drawing; onEnd(): void }) {
  const { t } = useTranslation();
  const [isFinished, setIsFinished] = useState(useReducedMotion());
  const [progress, setProgress] = useState(0);
  const reportEnd = useStableCallback(onEnd);
  const pointCount = countPoints(drawing.strokes);

  useEffect(() => {
    if (isFinished) return reportEnd();
    const durationMs = clamp(pointCount * REPLAY_MS_PER_POINT, MIN_REPLAY_MS, MAX_REPLAY_MS);
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const elapsedFraction = (Date.now() - startTime) / durationMs;
      if (elapsedFraction >= 1) return setIsFinished(true);
      setProgress(elapsedFraction);
      frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isFinished, pointCount, reportEnd]);

  const strokes = isFinished ? drawing.strokes : truncateStrokes(drawing.strokes, Math.floor(progress * pointCount));
  return (
    <Pressable
      role="button"
      aria-label={t('handwriting.skipReplay')}
      onPress={() => setIsFinished(true)}
      style={StyleSheet.absoluteFill}
    >
      <InkLayer {...drawing} strokes={strokes} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', alignSelf: 'center' } });
