import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { captureScreen, CHINESE, DARK, LARGE_PHONE, SMALL_PHONE, test } from '../support/screenshots';
import { callApi, getSampleLogin, type Login } from '../support/server';
import { answerStepPrompt } from '../support/steps';

/** Screens that show nothing until the server answers. */
const LIST_PATHS = {
  mailbox: '/',
  explore: '/explore',
  days: '/days',
  me: '/me',
  friends: '/friends',
  accounts: '/intimate-accounts',
  wallet: '/wallet',
  orders: '/orders',
  'blue-bird': '/blue-bird',
  rooms: '/rooms',
};

const FORM_PATHS = {
  compose: '/compose',
  drafts: '/drafts',
  'new-day': '/days/new',
  'new-account': '/intimate-accounts/new',
  activate: '/activate',
  'add-friend': '/friends/add',
  withdraw: '/wallet/withdraw',
  steps: '/steps',
  settings: '/settings',
  profile: '/profile',
};

async function getDetailPaths(login: Login) {
  const getItems = async (path: string) => (await callApi(login, 'GET', path)).items;
  const accounts = await getItems('/intimate-accounts');
  const getAccountPath = (kind: string) => `/intimate-accounts/${accounts.find((item) => item.kind === kind).id}`;
  const letters = await getItems('/mailbox');
  return {
    letter: `/letters/${letters.find((letter) => letter.attachmentKinds.includes('gift')).id}`,
    post: `/posts/${(await getItems('/posts?feed=curated'))[0].id}`,
    worry: `/blue-bird/${(await getItems('/worries?feed=mine'))[0].id}`,
    partner: getAccountPath('partner'),
    'future-child': getAccountPath('futureChild'),
    order: `/orders/${(await getItems('/orders'))[0].id}`,
    room: `/rooms/${(await getItems('/rooms'))[0].id}`,
  };
}

/** Captures each path in one page. A history entry changes the route without reloading the bundle. */
async function captureRoutes(
  page: Page,
  variant: string,
  paths: Record<string, string>,
  options?: Parameters<typeof captureScreen>[2],
) {
  for (const [name, path] of Object.entries(paths)) {
    await page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await captureScreen(page, `${variant}/${name}`, options);
  }
}

const APPEARANCES = {
  'large-text': { browserOptions: {}, fontScale: 2 },
  'chinese-small': { browserOptions: { ...CHINESE, ...SMALL_PHONE }, fontScale: 1 },
  'dark-large': { browserOptions: { ...DARK, ...LARGE_PHONE }, fontScale: 1 },
};

for (const [variant, { browserOptions, fontScale }] of Object.entries(APPEARANCES)) {
  test(`Main screens: ${variant}`, async ({ openApp }) => {
    const lena = await getSampleLogin('Lena');
    const page = await openApp(lena, '/steps', browserOptions);
    await answerStepPrompt(page, 'Allow');
    await captureRoutes(
      page,
      variant,
      { ...LIST_PATHS, ...FORM_PATHS, ...(await getDetailPaths(lena)) },
      { fontScale },
    );
  });
}

const NETWORK_FAULTS = {
  loading: (page: Page) => page.route(`${API_URL}/**`, () => {}),
  error: (page: Page) => page.route(`${API_URL}/**`, (route) => route.fulfill({ status: 500 })),
  offline: (page: Page) => page.context().setOffline(true),
};

for (const [variant, injectFault] of Object.entries(NETWORK_FAULTS)) {
  test(`Main screens: ${variant}`, async ({ openApp }) => {
    const lena = await getSampleLogin('Lena');
    const page = await openApp(lena, '/settings');
    await page.getByRole('heading', { name: 'Settings' }).waitFor();
    await injectFault(page);
    const paths = { ...LIST_PATHS, ...(await getDetailPaths(lena)) };
    await captureRoutes(page, variant, paths, { isLoading: variant === 'loading' });
  });
}
