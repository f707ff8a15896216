import type { Page } from '@playwright/test';

import { expect, getButton } from './fixtures';
import { getLatestCode } from './server';

export async function enterLatestCode(page: Page) {
  const codeInput = page.getByLabel('6-digit code');
  await expect(codeInput).toBeAttached();
  await codeInput.fill(await getLatestCode());
}

export async function signInWithPhone(page: Page, phone: string) {
  await page.getByLabel('Phone number').fill(phone);
  await getButton(page, 'Send code').click();
  await enterLatestCode(page);
}

export async function completeOnboarding(page: Page, nickname: string) {
  await page.getByLabel('Nickname').fill(nickname);
  await getButton(page, 'Start writing').click();
}

export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}
