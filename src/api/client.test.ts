import { isCancel } from 'axios';

import { ErrorReply, installFakeApi, TEST_API_URL } from '@test/fakeApi';

import { configureApiClient } from './client';
import { getProfile } from './generated/sdk.gen';

let token;
const onUnauthorized = jest.fn();

beforeEach(() => {
  token = 'token-a';
  configureApiClient({ apiUrl: TEST_API_URL, getAccessToken: () => token, onUnauthorized });
});

function replyAfterUserSwitch(reply) {
  return () => {
    token = 'token-b';
    return reply;
  };
}

it('drops a response that arrives after another user signed in', async () => {
  installFakeApi({ 'GET /me': replyAfterUserSwitch({ nickname: 'A' }) });

  expect(isCancel(await getProfile().catch((error) => error))).toBe(true);
});

it('reports a 401 for the current token', async () => {
  installFakeApi({ 'GET /me': new ErrorReply(401, 'unauthorized') });

  await getProfile().catch(() => undefined);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('ignores a 401 for the previous user’s token', async () => {
  installFakeApi({ 'GET /me': replyAfterUserSwitch(new ErrorReply(401, 'unauthorized')) });

  await getProfile().catch(() => undefined);

  expect(onUnauthorized).not.toHaveBeenCalled();
});
