import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStroke } from 'perfect-freehand';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { INK_COLORS } from '@/theme/ink';
import { renderWithProviders } from '@test/renderWithProviders';

import { HandwritingPad } from './HandwritingPad';

jest.mock('expo-image-manipulator', () => require('@test/fakeImageManipulator'));
jest.mock('perfect-freehand', () => ({ getStroke: jest.fn(jest.requireActual('perfect-freehand').getStroke) }));

const SAMPLES_PER_SECOND = 15;

const onSave = jest.fn();
const onClose = jest.fn();

async function renderPad(captureView = async () => 'file:///1080x1800.png') {
  renderWithProviders(<HandwritingPad onSave={onSave} onClose={onClose} />, { captureView });
  const hint = await screen.findByText(/Write here/);
  fireEvent(hint, 'layout', { nativeEvent: { layout: { width: 360, height: 600 } } });
}

const createEvent = (x, y) => ({ x, y, velocityX: 0, velocityY: 0 });
const getHandlers = () => getByGestureTestId('handwriting').handlers;
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function drawDots(dotCount) {
  act(() => {
    for (let index = 0; index < dotCount; index += 1) {
      getHandlers().onBegin(createEvent(100 + (index % 50), 100));
      getHandlers().onFinalize();
    }
  });
}

async function savePad() {
  pressButton('Add to letter');
  await waitFor(() => expect(onSave).toHaveBeenCalled());
  const [media, drawing] = onSave.mock.lastCall;
  return { media, drawing };
}

it('cannot save an empty sheet', async () => {
  await renderPad();

  expect(screen.getByRole('button', { name: 'Add to letter' })).toBeDisabled();
});

it('saves one dot as a PNG cropped to the ink', async () => {
  await renderPad();
  drawDots(1);

  const { media, drawing } = await savePad();

  expect(drawing).toMatchObject({ width: 20, height: 20, strokes: [{ points: [[10, 10, expect.any(Number)]] }] });
  expect(media).toMatchObject({ kind: 'image', width: 60, height: 60 });
});

it('writes in the chosen colour and width', async () => {
  await renderPad();
  fireEvent.press(screen.getByRole('radio', { name: 'Red' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Broad' }));

  drawDots(1);

  expect((await savePad()).drawing.strokes).toMatchObject([{ color: INK_COLORS.red, size: 7 }]);
});

it('does not redraw 500 finished strokes during a stroke of 10 seconds', async () => {
  const sampleCount = 10 * SAMPLES_PER_SECOND;
  await renderPad();
  drawDots(500);
  getStroke.mockClear();

  for (let index = 0; index < sampleCount; index += 1) {
    act(() => getHandlers().onUpdate(createEvent(10 + (index % 100) * 3, 300)));
  }

  expect(getStroke).toHaveBeenCalledTimes(sampleCount);
});

it('undoes the last stroke', async () => {
  await renderPad();
  drawDots(3);

  pressButton('Undo');

  expect((await savePad()).drawing.strokes).toHaveLength(2);
});

it('undoes Clear', async () => {
  await renderPad();
  drawDots(3);
  pressButton('Clear');

  pressButton('Undo');

  expect((await savePad()).drawing.strokes).toHaveLength(3);
});

it('asks before closing a sheet with ink', async () => {
  await renderPad();
  drawDots(1);

  pressButton('Close');

  expect(await screen.findByText('Discard this handwriting?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('keeps the ink when the capture fails', async () => {
  await renderPad(() => Promise.reject(new Error('capture failed')));
  drawDots(1);

  pressButton('Add to letter');

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to letter' })).toBeEnabled();
});
