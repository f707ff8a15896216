import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Drawing, Stroke } from '@/api/generated/types.gen';

import { createOutlinePath } from './strokes';

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }) {
  return <Path d={createOutlinePath(stroke)} fill={stroke.color} />;
});

/** Draws a drawing over the whole of its parent. */
export const InkLayer = memo(function InkLayer({ width, height, strokes }: Drawing) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} style={styles.layer}>
      {strokes.map((stroke, index) => (
        <StrokePath key={index} stroke={stroke} />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
