import { expect, type Page } from '@playwright/test';

import { PREVIEW_URL } from './addresses';

/** Restarts the app without a network. A phone has the app installed, so the preview's own files still load. */
export async function restartOffline(page: Page, path = '/') {
  // Chromium treats a fulfilled page as a public site, which needs this permission to call the API on loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${PREVIEW_URL}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  await page.context().setOffline(true);
  await page.goto(path);
}

/** Waits until the query cache on disk contains `text`. Writes to it are throttled. */
export async function waitForStoredText(page: Page, text: string) {
  const readStoredValues = () =>
    new Promise<string>((resolve) => {
      const opening = indexedDB.open('keyval-store');
      // The app has not created the database yet. Aborting leaves that to it.
      opening.onupgradeneeded = () => opening.transaction?.abort();
      opening.onerror = () => resolve('');
      opening.onsuccess = () => {
        const reading = opening.result.transaction('keyval').objectStore('keyval').getAll();
        reading.onsuccess = () => resolve(reading.result.join());
      };
    });
  await expect.poll(() => page.evaluate(readStoredValues)).toContain(text);
}
