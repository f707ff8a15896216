import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';

import { createFakeMediaFiles } from '@test/fakeMediaFiles';
import { renderWithProviders } from '@test/renderWithProviders';

import { VoiceRecorderSheet } from './VoiceRecorderSheet';

const STEP_MS = 40;

const onSave = jest.fn();
const onClose = jest.fn();

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function recordFor(seconds, maxSeconds = 180) {
  const mediaFiles = createFakeMediaFiles();
  renderWithProviders(<VoiceRecorderSheet maxSeconds={maxSeconds} onSave={onSave} onClose={onClose} />, { mediaFiles });
  await pressButton('Start recording');
  for (let elapsedMs = 0; elapsedMs < seconds * 1000; elapsedMs += STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
  }
  return mediaFiles;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves the recording with its duration and waveform', async () => {
  await recordFor(1);
  await pressButton('Stop recording');

  await pressButton('Add to letter');

  const [media] = onSave.mock.lastCall;
  expect([media.kind, Math.round(media.durationSeconds), media.waveform.length]).toEqual(['audio', 1, 64]);
});

it('stops by itself at the limit', async () => {
  await recordFor(2, 1);

  await pressButton('Add to letter');

  expect(onSave.mock.lastCall[0].durationSeconds).toBeLessThan(1.2);
});

it('keeps the recording when the app goes to the background', async () => {
  await recordFor(1);

  act(() => AppState.addEventListener.mock.lastCall[1]('background'));

  expect(await screen.findByRole('button', { name: 'Add to letter' })).toBeOnTheScreen();
});

it('leaves the recording session after the recording', async () => {
  await recordFor(1);

  await pressButton('Stop recording');

  expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([true, false]);
});

it('explains a recording that is too short', async () => {
  await recordFor(0.2);

  await pressButton('Stop recording');

  expect(await screen.findByText(/too short to keep/)).toBeOnTheScreen();
});

it('deletes the file once the user confirms discarding it', async () => {
  const { files } = await recordFor(1);
  await pressButton('Stop recording');
  await pressButton('Close');
  expect([files.size, onClose.mock.calls.length]).toEqual([1, 0]);

  await pressButton('Discard');

  expect([files.size, onClose.mock.calls.length]).toEqual([0, 1]);
});

it('offers the settings when the microphone is denied', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await recordFor(0);

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
