import { act, fireEvent, screen } from '@testing-library/react-native';
import * as ExpoAudio from 'expo-audio';

import { useExclusivePlayback } from '@/features/media/playback';
import { playHaptic } from '@/services/haptics';
import { createLetterBody } from '@test/letterFactories';
import { renderWithProviders } from '@test/renderWithProviders';

import { LetterReader } from './LetterReader';

jest.mock('@/services/haptics');
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const LETTER_TEXT = 'The plum tree flowered.';
const useAudioPlayerSpy = jest.spyOn(ExpoAudio, 'useAudioPlayer');

function Reader({ isVoicePlaying = false, ...props }) {
  useExclusivePlayback(isVoicePlaying, () => undefined);
  return (
    <LetterReader body={createLetterBody()} isFirstView senderName="Mei" recipientName="Lena" title="" {...props} />
  );
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const isMelodyPlaying = () => useAudioPlayerSpy.mock.results[0].value.getStatus().playing;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps a sealed letter closed until the seal is tapped', async () => {
  renderWithProviders(<Reader trigger="tapSeal" />);

  await advanceTime(5000);

  expect(screen.queryByText(LETTER_TEXT)).toBeNull();
});

it('plays a haptic when the seal cracks', async () => {
  renderWithProviders(<Reader trigger="tapSeal" />);

  pressButton('Break the seal');
  await advanceTime(1);

  expect(playHaptic).toHaveBeenCalledWith('impact');
});

it.each(['animation', 'music'])('opens by itself with the %s trigger', async (trigger) => {
  renderWithProviders(<Reader trigger={trigger} />);

  await advanceTime(2000);

  expect(screen.getByText(LETTER_TEXT)).toBeOnTheScreen();
});

it('reports the opening once when a tap skips it', async () => {
  const onOpened = jest.fn();
  renderWithProviders(<Reader trigger="animation" onOpened={onOpened} />);

  pressButton('Skip');
  await advanceTime(2000);

  expect(onOpened).toHaveBeenCalledTimes(1);
});

it('shows a letter at once and in silence after its first view', async () => {
  renderWithProviders(<Reader trigger="music" isFirstView={false} />);

  await advanceTime(0);

  expect(screen.getByText(LETTER_TEXT)).toBeOnTheScreen();
  expect(isMelodyPlaying()).toBe(false);
});

it('stops the melody when it is muted', async () => {
  renderWithProviders(<Reader trigger="music" />);
  await advanceTime(0);
  expect(isMelodyPlaying()).toBe(true);

  pressButton('Mute the music');

  expect(isMelodyPlaying()).toBe(false);
});

it('pauses the melody for the length of a voice note', async () => {
  renderWithProviders(<Reader trigger="music" />);
  await advanceTime(0);

  screen.rerender(<Reader trigger="music" isVoicePlaying />);
  expect(isMelodyPlaying()).toBe(false);

  screen.rerender(<Reader trigger="music" />);
  await advanceTime(0);
  expect(isMelodyPlaying()).toBe(true);
});
