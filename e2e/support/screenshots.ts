import type { BrowserContextOptions, Page } from '@playwright/test';

import { expect, test as base } from './fixtures';
import { resetServer } from './server';
import { scaleText } from './textScale';

export const DARK: BrowserContextOptions = { colorScheme: 'dark' };
export const CHINESE: BrowserContextOptions = { locale: 'zh-CN' };
export const SMALL_PHONE: BrowserContextOptions = { viewport: { width: 320, height: 568 } };
export const LARGE_PHONE: BrowserContextOptions = { viewport: { width: 430, height: 932 } };

/** A test that starts from the sample data. */
export const test = base.extend({
  emptyServer: async ({ baseURL: _baseUrl }, use) => {
    await resetServer({ hasSampleData: true });
    await use();
  },
});

/** Saves `screenshots/<name>.png` once the app has rendered, its spinners have gone and its images have loaded. */
export async function captureScreen(page: Page, name: string, { isLoading = false, fontScale = 1 } = {}) {
  await expect(page.getByRole('button').first()).toBeVisible();
  if (!isLoading) {
    await expect(page.getByRole('progressbar', { name: /Loading|加载中/ })).toHaveCount(0);
    await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  }
  // toHaveScreenshot would need stored references, so compare consecutive frames until the layout is stable.
  let previousFrame = Buffer.alloc(0);
  await expect(async () => {
    if (fontScale !== 1) await scaleText(page, fontScale);
    const frame = await page.screenshot({ path: `screenshots/${name}.png`, animations: 'disabled' });
    const isStable = frame.equals(previousFrame);
    previousFrame = frame;
    expect(isStable || isLoading).toBe(true);
  }).toPass({ intervals: [300], timeout: 20_000 });
}
