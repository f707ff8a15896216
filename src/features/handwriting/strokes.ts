import { getStroke } from 'perfect-freehand';

import type { Drawing, Stroke } from '@/api/generated/types.gen';
import { clamp, sumBy } from '@/lib/numbers';

export type Pen = Omit<Stroke, 'points'>;
export type Point = Stroke['points'][number];

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** One reading of a finger or stylus. `speed` is in points per second. */
export interface PointerSample {
  x: number;
  y: number;
  speed: number;
  stylusPressure?: number;
}

export const PEN_SIZES = { fine: 2.5, medium: 4, broad: 7 };

const OUTLINE_OPTIONS = { thinning: 0.55, smoothing: 0.5, streamline: 0.35, simulatePressure: false, last: true };
const MIN_POINT_DISTANCE = 1.5;
const RESTING_PRESSURE = 0.7;
const FASTEST_PRESSURE = 0.2;
const FASTEST_SPEED = 1200;
const PRESSURE_SMOOTHING = 0.3;
const CROP_MARGIN = 6;

const roundTo = (value: number, digitCount: number) => Number(value.toFixed(digitCount));

/** A finger has no pressure, so it inks as a nib does: the faster, the thinner. */
function estimatePressure({ speed, stylusPressure }: PointerSample): number {
  if (stylusPressure !== undefined && stylusPressure > 0) return Math.min(1, stylusPressure);
  return RESTING_PRESSURE - Math.min(1, speed / FASTEST_SPEED) * (RESTING_PRESSURE - FASTEST_PRESSURE);
}

/** Returns `points` with `sample` added, or `points` itself if the pointer has barely moved. */
export function appendSample(points: Point[], sample: PointerSample, sheet: Size): Point[] {
  const x = roundTo(clamp(sample.x, 0, sheet.width), 1);
  const y = roundTo(clamp(sample.y, 0, sheet.height), 1);
  const pressure = estimatePressure(sample);
  const previous = points.at(-1);
  if (!previous) return [[x, y, roundTo(pressure, 2)]];
  const [previousX, previousY, previousPressure] = previous;
  if (Math.hypot(x - previousX, y - previousY) < MIN_POINT_DISTANCE) return points;
  return [...points, [x, y, roundTo(previousPressure + (pressure - previousPressure) * PRESSURE_SMOOTHING, 2)]];
}

/** Returns SVG path data for the outline of `stroke`, as curves through the midpoints of its edges. */
export function createOutlinePath({ points, size }: Stroke): string {
  const outline = getStroke(points, { ...OUTLINE_OPTIONS, size });
  const curves = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[index + 1] ?? [x, y];
    const coordinates = [x, y, (x + nextX) / 2, (y + nextY) / 2].map((value) => roundTo(value, 2)).join(' ');
    return index === 0 ? `M${coordinates}` : `Q${coordinates}`;
  });
  return `${curves.join('')}Z`;
}

/** Returns the part of `sheet` that holds the ink of `strokes`, in whole points. `strokes` must not be empty. */
export function measureInk(strokes: Stroke[], sheet: Size): Rectangle {
  let [left, top, right, bottom] = [sheet.width, sheet.height, 0, 0];
  for (const { points, size } of strokes) {
    const margin = size + CROP_MARGIN;
    for (const [x, y] of points) {
      left = Math.min(left, x - margin);
      top = Math.min(top, y - margin);
      right = Math.max(right, x + margin);
      bottom = Math.max(bottom, y + margin);
    }
  }
  const x = Math.floor(Math.max(0, left));
  const y = Math.floor(Math.max(0, top));
  return {
    x,
    y,
    width: Math.floor(Math.min(sheet.width, right)) - x,
    height: Math.floor(Math.min(sheet.height, bottom)) - y,
  };
}

export function cropStrokes(strokes: Stroke[], bounds: Rectangle): Drawing {
  const movePoint = ([x, y, pressure]: Point): Point => [roundTo(x - bounds.x, 1), roundTo(y - bounds.y, 1), pressure];
  return {
    width: bounds.width,
    height: bounds.height,
    strokes: strokes.map((stroke) => ({ ...stroke, points: stroke.points.map(movePoint) })),
  };
}

export function countPoints(strokes: Stroke[]): number {
  return sumBy(strokes, ({ points }) => points.length);
}

/** Returns the first `pointCount` points of `strokes`. A complete stroke keeps its identity, so it is not redrawn. */
export function truncateStrokes(strokes: Stroke[], pointCount: number): Stroke[] {
  const visibleStrokes: Stroke[] = [];
  let remainingCount = pointCount;
  for (const stroke of strokes) {
    if (remainingCount <= 0) break;
    const isComplete = stroke.points.length <= remainingCount;
    visibleStrokes.push(isComplete ? stroke : { ...stroke, points: stroke.points.slice(0, remainingCount) });
    remainingCount -= stroke.points.length;
  }
  return visibleStrokes;
}
