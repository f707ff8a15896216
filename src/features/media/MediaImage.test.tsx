import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { installFakeApi } from '@test/fakeApi';
import { createFakeMediaFiles } from '@test/fakeMediaFiles';
import { renderWithProviders } from '@test/renderWithProviders';

import { MediaImage } from './MediaImage';

const SIGNING_ROUTES = {
  'POST /media-urls': ({ body }) => body.keys.map((key) => ({ key, url: `full/${key}`, thumbnailUrl: `small/${key}` })),
};

function renderImages(keys, mediaFiles, variant = 'full') {
  const images = keys.map((key) => <MediaImage key={key} mediaKey={key} variant={variant} accessibilityLabel={key} />);
  return renderWithProviders(<>{images}</>, { mediaFiles });
}

it('signs twenty rows in one request', async () => {
  const requests = installFakeApi(SIGNING_ROUTES);
  const keys = Array.from({ length: 20 }, (_, index) => `photo-${index}`);

  renderImages(keys, createFakeMediaFiles());

  await waitFor(() => expect(screen.getAllByLabelText(/photo-/)).toHaveLength(20));
  expect(requests).toHaveLength(1);
});

it('downloads the thumbnail for a list', async () => {
  installFakeApi(SIGNING_ROUTES);
  const mediaFiles = createFakeMediaFiles();

  renderImages(['photo'], mediaFiles, 'thumbnail');

  await screen.findByLabelText('photo');
  expect([...mediaFiles.files.values()]).toEqual(['small/photo']);
});

it('shows a photo again after a restart, offline, without a second download', async () => {
  installFakeApi(SIGNING_ROUTES);
  const mediaFiles = createFakeMediaFiles();
  renderImages(['photo'], mediaFiles);
  await screen.findByLabelText('photo');
  screen.unmount();
  const offlineRequests = installFakeApi({});
  onlineManager.setOnline(false);

  renderImages(['photo'], mediaFiles);

  await screen.findByLabelText('photo');
  expect([offlineRequests.length, mediaFiles.downloadFile.mock.calls.length]).toEqual([0, 1]);
});

it('loads a failed photo when the connection returns', async () => {
  installFakeApi({});
  onlineManager.setOnline(false);
  const { queryClient } = renderImages(['photo'], createFakeMediaFiles());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  installFakeApi(SIGNING_ROUTES);

  act(() => onlineManager.setOnline(true));

  expect(await screen.findByLabelText('photo')).toBeOnTheScreen();
});
