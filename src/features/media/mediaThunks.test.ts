import { describeError } from '@/api/errors';
import { sessionStarted } from '@/features/session/sessionSlice';
import { ErrorReply, installFakeApi } from '@test/fakeApi';
import { createFakeMediaFiles } from '@test/fakeMediaFiles';
import { createTestContext, TEST_SESSION } from '@test/renderWithProviders';

import { isLocalMediaKey } from './localMedia';
import { deleteLocalMedia, deleteUserMedia, saveLocalMedia, uploadLocalMedia } from './mediaThunks';

const UPLOADED = { key: 'server-key', kind: 'image' };
const OUTAGE = new ErrorReply(503, 'service_unavailable');

async function createLocalPhoto() {
  const mediaFiles = createFakeMediaFiles();
  const { dispatch } = createTestContext({ mediaFiles }).store;
  const photo = await dispatch(saveLocalMedia('file:///picked.jpg', { kind: 'image' }));
  const upload = async () => {
    const result = dispatch(uploadLocalMedia(photo)).catch((error) => error);
    await jest.runAllTimersAsync();
    return result;
  };
  return { dispatch, files: mediaFiles.files, photo, upload };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('saves a picked file under a local key, among the drafts of the user', async () => {
  const { files, photo } = await createLocalPhoto();

  expect(isLocalMediaKey(photo.key)).toBe(true);
  expect([...files.keys()]).toEqual([`drafts/${TEST_SESSION.userId}/${photo.key}`]);
});

it('succeeds on the third retry', async () => {
  const replies = [OUTAGE, OUTAGE, OUTAGE, UPLOADED];
  installFakeApi({ 'POST /media': () => replies.shift() });

  expect(await (await createLocalPhoto()).upload()).toEqual(UPLOADED);
});

it('gives up after three retries and keeps the file', async () => {
  const requests = installFakeApi({});
  const { files, upload } = await createLocalPhoto();

  expect(await upload()).toBeInstanceOf(Error);
  expect([requests.length, files.size]).toEqual([4, 1]);
});

it('does not retry a refusal', async () => {
  const requests = installFakeApi({
    'POST /media': new ErrorReply(413, 'media_too_large', { megabytes: 50.1, limit: 50 }),
  });

  const error = await (await createLocalPhoto()).upload();

  expect([requests.length, describeError(error)]).toEqual([1, 'That file is 50.1 MB. A letter holds up to 50 MB.']);
});

it('does not retry as the next user', async () => {
  const { dispatch, upload } = await createLocalPhoto();
  const requests = installFakeApi({
    'POST /media'() {
      dispatch(sessionStarted({ token: 'other-token', userId: 'other-user' }));
      return OUTAGE;
    },
  });

  await upload();

  expect(requests).toHaveLength(1);
});

it('names the cause when the local file is gone', async () => {
  const { dispatch, photo, upload } = await createLocalPhoto();
  await dispatch(deleteLocalMedia(photo.key));

  expect(describeError(await upload())).toMatch(/no longer on this phone/);
});

it('deletes the draft files and downloads of a user', async () => {
  installFakeApi({ 'POST /media': UPLOADED });
  const { dispatch, files, upload } = await createLocalPhoto();
  await upload();
  expect(files.size).toBe(2);

  await dispatch(deleteUserMedia(TEST_SESSION.userId));

  expect(files.size).toBe(0);
});
