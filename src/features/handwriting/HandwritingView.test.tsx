import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@test/renderWithProviders';

import { HandwritingView } from './HandwritingView';

const STROKE = { color: '#234A70', size: 4, points: Array.from({ length: 20 }, (_, index) => [index * 4, 10, 0.5]) };
const ELEMENT = {
  id: 'element',
  kind: 'handwriting',
  mediaKey: 'local-missing.image',
  drawing: { width: 100, height: 20, strokes: [STROKE] },
};

const onReplayEnd = jest.fn();

beforeEach(async () => {
  jest.useFakeTimers();
  renderWithProviders(<HandwritingView element={ELEMENT} isReplaying onReplayEnd={onReplayEnd} />);
  await act(() => jest.advanceTimersByTimeAsync(400));
});
afterEach(() => jest.useRealTimers());

it('reports the end of the replay once', async () => {
  expect(onReplayEnd).not.toHaveBeenCalled();

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(onReplayEnd).toHaveBeenCalledTimes(1);
});

it('ends the replay on a tap', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Show all the handwriting' }));

  expect(onReplayEnd).toHaveBeenCalledTimes(1);
});
