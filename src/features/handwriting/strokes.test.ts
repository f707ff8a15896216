import fc from 'fast-check';

import { appendSample, countPoints, createOutlinePath, cropStrokes, measureInk, truncateStrokes } from './strokes';

const SHEET = { width: 366.5, height: 580.5 };

function createStroke(samples) {
  return {
    color: '#234A70',
    size: 4,
    points: samples.reduce((points, sample) => appendSample(points, sample, SHEET), []),
  };
}

function createLine(sampleFields) {
  return createStroke(Array.from({ length: 20 }, (_, index) => ({ x: 10 * index, y: 50, ...sampleFields })));
}

const getFinalPressure = (stroke) => stroke.points.at(-1)[2];

it('inks a fast finger thinner than a slow one', () => {
  expect(getFinalPressure(createLine({ speed: 1000 }))).toBeLessThan(getFinalPressure(createLine({ speed: 100 })));
});

it('follows the pressure of a stylus, whatever its speed', () => {
  expect(getFinalPressure(createLine({ speed: 1000, stylusPressure: 0.9 }))).toBe(0.9);
});

it('drops samples from a resting pointer', () => {
  expect(createLine({ x: 50, speed: 0 }).points).toHaveLength(1);
});

it('outlines a single point as a visible dot', () => {
  const path = createOutlinePath(createStroke([{ x: 50, y: 50, speed: 0 }]));

  const coordinates = path.match(/[\d.]+/g).map(Number);
  expect(Math.max(...coordinates) - Math.min(...coordinates)).toBeGreaterThan(3);
});

it('crops any stroke to a non-empty rectangle inside the sheet that holds its points', () => {
  const coordinate = fc.integer({ min: -100, max: 700 });
  const samples = fc.array(fc.record({ x: coordinate, y: coordinate, speed: fc.nat(3000) }), { minLength: 1 });
  fc.assert(
    fc.property(samples.map(createStroke), (stroke) => {
      const bounds = measureInk([stroke], SHEET);
      const { width, height, strokes } = cropStrokes([stroke], bounds);
      const isInSheet = bounds.x + width <= SHEET.width && bounds.y + height <= SHEET.height;
      const holdsPoints = strokes[0].points.every(([x, y]) => x >= 0 && y >= 0 && x < width + 1 && y < height + 1);
      return width > 0 && height > 0 && isInSheet && holdsPoints;
    }),
    { seed: 1 },
  );
});

it('replays strokes in order and keeps the identity of complete ones', () => {
  const strokes = [createLine({ speed: 0 }), createLine({ speed: 0 }), createLine({ speed: 0 })];

  const visibleStrokes = truncateStrokes(strokes, 25);

  expect([visibleStrokes.length, countPoints(visibleStrokes)]).toEqual([2, 25]);
  expect(visibleStrokes[0]).toBe(strokes[0]);
});
