import { act, screen } from '@testing-library/react-native';

import { CameraPermissionError } from '@/services/mediaPicker';
import { createFakeMediaFiles } from '@test/fakeMediaFiles';
import { renderWithProviders } from '@test/renderWithProviders';

import { usePickPhotos, usePickVideo } from './usePickMedia';

const FILE = { uri: 'file:///picked', width: 400, height: 300 };

function renderPickers(mediaPicker, mediaFiles = createFakeMediaFiles()) {
  const pickers = {};
  function Pickers() {
    Object.assign(pickers, usePickPhotos(), usePickVideo());
    return null;
  }
  renderWithProviders(<Pickers />, { mediaPicker, mediaFiles });
  return pickers;
}

function pickVideo(durationSeconds, maxSeconds, mediaFiles?) {
  const pickers = renderPickers({ pickVideo: async () => ({ ...FILE, durationSeconds }) }, mediaFiles);
  return act(() => pickers.pickVideo('library', maxSeconds));
}

it('accepts a video of 60.03 s', async () => {
  expect(await pickVideo(60.03, 60)).toMatchObject({ kind: 'video', durationSeconds: 60.03 });
});

it.each([
  [61, 60, 61],
  [40, 20, 80],
])('refuses a video of %i s with %i s free, and names the total', async (seconds, maxSeconds, totalSeconds) => {
  expect(await pickVideo(seconds, maxSeconds)).toBeNull();
  expect(await screen.findByText(new RegExp(`${totalSeconds} seconds of video.*60`))).toBeOnTheScreen();
});

it('accepts a video of exactly 50 MB', async () => {
  expect(await pickVideo(10, 60, createFakeMediaFiles({ byteSize: 50_000_000 }))).not.toBeNull();
});

it('refuses a larger video and keeps no copy', async () => {
  const mediaFiles = createFakeMediaFiles({ byteSize: 50_000_001 });

  await pickVideo(10, 60, mediaFiles);

  expect(await screen.findByText('That file is 50.1 MB. A letter holds up to 50 MB.')).toBeOnTheScreen();
  expect(mediaFiles.files.size).toBe(0);
});

it('keeps the first photos and says so when the picker ignores the limit', async () => {
  const pickers = renderPickers({ pickPhotos: async () => [FILE, FILE, FILE] });

  expect(await act(() => pickers.pickPhotos('library', 2))).toHaveLength(2);
  expect(screen.getByText(/only the first 2 were added/)).toBeOnTheScreen();
});

it('offers the settings when the camera is denied', async () => {
  const pickers = renderPickers({ pickPhotos: () => Promise.reject(new CameraPermissionError()) });

  await act(() => pickers.pickPhotos('camera', 1));

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
