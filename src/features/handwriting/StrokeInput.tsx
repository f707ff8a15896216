import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';

import type { Stroke } from '@/api/generated/types.gen';
import { useStableCallback } from '@/hooks/useStableCallback';

import { InkLayer } from './InkLayer';
import { appendSample, type Pen, type Point, type Size } from './strokes';

interface StrokeInputProps {
  pen: Pen;
  sheet: Size;
  onStrokeEnd(stroke: Stroke): void;
}

/** Takes the pointer and draws the stroke in progress on a layer of its own, so finished strokes are not redrawn. */
export function StrokeInput({ pen, sheet, onStrokeEnd }: StrokeInputProps) {
  const { t } = useTranslation();
  // Several events can arrive between two renders, so the handlers read the ref.
  const latestPoints = useRef<Point[]>([]);
  const [points, setPoints] = useState<Point[]>([]);

  const addSample = useStableCallback(({ x, y, velocityX, velocityY, stylusData }: PanGestureHandlerEventPayload) => {
    const sample = { x, y, speed: Math.hypot(velocityX, velocityY) || 0, stylusPressure: stylusData?.pressure };
    latestPoints.current = appendSample(latestPoints.current, sample, sheet);
    setPoints(latestPoints.current);
  });
  const endStroke = useStableCallback(() => {
    if (latestPoints.current.length > 0) onStrokeEnd({ ...pen, points: latestPoints.current });
    latestPoints.current = [];
    setPoints([]);
  });

  // A tap never activates the pan, so onBegin and onFinalize are what record a dot.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('handwriting')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(addSample)
        .onUpdate(addSample)
        .onFinalize(endStroke),
    [addSample, endStroke],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('handwriting.sheet')}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <InkLayer {...sheet} strokes={points.length > 0 ? [{ ...pen, points }] : []} />
      </View>
    </GestureDetector>
  );
}
