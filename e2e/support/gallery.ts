import type { Page } from '@playwright/test';

import { getButton } from './fixtures';
import { callApi, type Login, sendLetter } from './server';

/** Sends an open letter and returns the id of its post. */
export async function createPost(author: Login, text: string): Promise<string> {
  const letterId = await sendLetter(author, null, text, { recipient: { kind: 'open', id: null, name: '' } });
  return (await callApi(author, 'GET', `/letters/${letterId}/publication`)).postId;
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** Picks Report in the open menu, and sends a report with `reason`. */
export async function sendReport(page: Page, reason: string) {
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: reason }).click();
  await getButton(page, 'Send report').click();
}
