import { test as base, type BrowserContextOptions, expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { type Login, resetServer } from './server';

/** Opens `path` on a new phone (a browser context), signed in as `login` unless that is null. */
type OpenApp = (login: Login | null, path?: string, options?: BrowserContextOptions) => Promise<Page>;

export const test = base.extend<{ openApp: OpenApp; emptyServer: void }>({
  emptyServer: [
    async ({ baseURL: _baseUrl }, use) => {
      await resetServer();
      await use();
    },
    { auto: true },
  ],

  openApp: async ({ browser }, use) => {
    const pages: Page[] = [];
    const uncaughtErrors: string[] = [];

    await use(async (login, path = '/', options = {}) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      await context.addInitScript((apiUrl) => localStorage.setItem('preview.apiUrl', apiUrl), API_URL);
      await context.addInitScript(() => (localStorage['preview.notificationPermission'] ??= 'granted'));
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      pages.push(page);
      const session = login && JSON.stringify({ token: login.token, userId: login.userId });
      await page.goto(session ? `${path}#${new URLSearchParams({ session })}` : path);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };

/** Returns the visible button named `name`. Screens lower in the stack stay in the page, hidden. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}
