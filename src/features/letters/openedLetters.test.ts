import { createPage } from '@test/factories';
import { ErrorReply, installFakeApi } from '@test/fakeApi';
import { createLetter } from '@test/letterFactories';
import { createTestContext } from '@test/renderWithProviders';

import { recordLetterOpened, reportOpenedLetters } from './openedLetters';
import { getMailboxQueryOptions } from './queries';

const OPEN_ROUTE = 'POST /letters/letter-1/open';
const SEALED_LETTER = createLetter({ isUnread: true, trigger: 'tapSeal', title: null, excerpt: null });
const MAILBOX_KEY = getMailboxQueryOptions('all').queryKey;

async function openLetterOffline() {
  const { queryClient } = createTestContext();
  queryClient.setQueryData(MAILBOX_KEY, { pages: [createPage([SEALED_LETTER])], pageParams: [{}] });
  installFakeApi({});
  await recordLetterOpened(queryClient, 'test-user', SEALED_LETTER);
  return queryClient;
}

it('shows a letter opened offline as read, with its excerpt', async () => {
  const queryClient = await openLetterOffline();

  const [summary] = queryClient.getQueryData(MAILBOX_KEY).pages[0].items;

  expect(summary).toMatchObject({ isUnread: false, excerpt: 'Dear Lena, The plum tree flowered.' });
});

it.each([
  ['accepts', null],
  ['no longer has', new ErrorReply(404, 'not_found')],
])('reports an offline view once if the server %s the letter', async (_name, reply) => {
  const queryClient = await openLetterOffline();
  const requests = installFakeApi({ [OPEN_ROUTE]: reply });

  await reportOpenedLetters(queryClient, 'test-user');
  await reportOpenedLetters(queryClient, 'test-user');

  expect(requests.map((request) => request.route)).toEqual([OPEN_ROUTE]);
});

it('does not report the view from another account', async () => {
  const queryClient = await openLetterOffline();
  const requests = installFakeApi({ [OPEN_ROUTE]: null });

  await reportOpenedLetters(queryClient, 'other-user');

  expect(requests).toEqual([]);
});
