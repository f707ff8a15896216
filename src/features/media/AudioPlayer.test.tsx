import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { Text } from 'react-native';

import { installFakeApi } from '@test/fakeApi';
import { renderWithProviders } from '@test/renderWithProviders';

import { AudioPlayer } from './AudioPlayer';
import { useIsMediaPlaying } from './playback';

function PlaybackStatus() {
  return <Text>{useIsMediaPlaying() ? 'playing' : 'silent'}</Text>;
}

const createVoiceNote = (key) => ({ key, kind: 'audio', durationSeconds: 42, waveform: [10, 100] });

async function renderTwoPlayers() {
  installFakeApi({ 'POST /media-urls': ({ body }) => body.keys.map((key) => ({ key, url: key })) });
  renderWithProviders(
    <>
      <AudioPlayer media={createVoiceNote('first')} />
      <AudioPlayer media={createVoiceNote('second')} />
      <PlaybackStatus />
    </>,
  );
  await waitFor(() => expect(screen.getAllByRole('button', { disabled: false })).toHaveLength(2));
}

async function playNote(index) {
  fireEvent.press(screen.getAllByRole('button')[index]);
  await waitFor(() => expect(screen.getAllByRole('button')[index]).toHaveAccessibleName('Pause voice note'));
}

it('pauses one voice note when another starts', async () => {
  await renderTwoPlayers();
  await playNote(0);

  await playNote(1);

  expect(screen.getAllByRole('button')[0]).toHaveAccessibleName('Play voice note');
});

it('reports playback until the note is paused', async () => {
  await renderTwoPlayers();
  await playNote(0);
  expect(screen.getByText('playing')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Pause voice note' }));

  expect(screen.getByText('silent')).toBeOnTheScreen();
});

it('plays through the loudspeaker despite the silent switch', async () => {
  await renderTwoPlayers();

  await playNote(0);

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
});

it('offers to load the note again after a failed download', async () => {
  installFakeApi({});

  renderWithProviders(<AudioPlayer media={createVoiceNote('first')} />);

  expect(await screen.findByRole('button', { name: 'Load voice note again' })).toBeEnabled();
});
