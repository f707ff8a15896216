import type { Page } from '@playwright/test';

import { expect, getButton, getText, test } from '../support/fixtures';
import {
  createActivationCode,
  createCodeInApp,
  createIntimateAccount,
  submitActivationCode,
} from '../support/intimateAccounts';
import { createUser } from '../support/server';

async function addNote(page: Page, text: string) {
  await getButton(page, 'Add entry').click();
  await getButton(page, /^Note/).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await getButton(page, 'Add to timeline').click();
  await expect(getButton(page, 'Add entry')).toBeVisible();
}

test('a code shares a partner account, and its owner can activate another', async ({ openApp }) => {
  const [lena, sam, dad] = [await createUser('Lena'), await createUser('Sam'), await createUser('Dad')];
  const lenaPage = await openApp(lena, await createIntimateAccount(lena, 'partner', 'Sam'));
  const samPage = await openApp(sam, '/activate');

  await submitActivationCode(samPage, (await createCodeInApp(lenaPage)).toLowerCase());

  await expect(getText(samPage, 'You and Lena')).toBeVisible();
  await expect(getText(lenaPage, /Sam activated this account/)).toBeVisible();

  await addNote(samPage, 'Found it!');
  await addNote(lenaPage, 'Welcome in.');
  await expect(getText(lenaPage, 'Found it!')).toBeVisible();
  await expect(getText(samPage, 'Welcome in.')).toBeVisible();

  const secondCode = await createActivationCode(dad, await createIntimateAccount(dad, 'child', 'Lena'));
  await lenaPage.goto('/intimate-accounts');
  await getButton(lenaPage, 'I have a code').click();
  await submitActivationCode(lenaPage, secondCode);
  await expect(getText(lenaPage, /Shared with Dad/)).toBeVisible();
  await getButton(lenaPage, 'Back').click();
  await expect(getButton(lenaPage, /^Dad Kept for you/)).toBeVisible();
  await expect(getButton(lenaPage, /^Sam Partner · 2 entries/)).toBeVisible();
});
