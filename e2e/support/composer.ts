import type { Page } from '@playwright/test';

import { expect, getButton } from './fixtures';

/** Returns the last text element on the paper. The browser build of the editor has no role. */
export function getEditor(page: Page) {
  return page.locator('[contenteditable=true]').filter({ visible: true }).last();
}

export async function typeLetter(page: Page, text: string) {
  await getEditor(page).click();
  await page.keyboard.type(text);
}

export async function chooseRecipient(page: Page, name: string) {
  await getButton(page, /^To: /).click();
  await page.getByRole('radio', { name }).first().click();
}

/** Opens the Schedule sheet and enters `date`. The browser's time zone is UTC. */
export async function enterSendTime(page: Page, date: Date) {
  await getButton(page, /^Schedule/).click();
  await page.getByLabel(/Arrives on|Posted on/).fill(date.toISOString().slice(0, 16));
}

/** Presses Send and waits for the sealed envelope. */
export async function sendFromComposer(page: Page) {
  await getButton(page, 'Send').click();
  await expect(page.getByRole('heading', { name: /^Sealed and/ })).toBeVisible({ timeout: 60_000 });
}
