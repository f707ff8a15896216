import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import { typeLetter } from './support/composer';
import { expect, getButton, getText, test } from './support/fixtures';
import { createMediaElement } from './support/media';
import { restartOffline, waitForStoredText } from './support/offline';
import { callApi, createFriends, createTextElement, createUser, type Login, sendLetter } from './support/server';

const LETTER_TEXT = 'The plum tree flowered.';

const getRow = (page: Page, name: RegExp) => page.getByRole('button', { name });
const getLetterState = async (login: Login, id: string) => (await callApi(login, 'GET', `/letters/${id}`)).state;

test('breaking the seal marks the letter opened', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const letterId = await sendLetter(mei, lena, LETTER_TEXT, { trigger: 'tapSeal' });
  const page = await openApp(lena);
  await getRow(page, /Sealed until you open it/).click();
  await expect(getText(page, 'A letter from Mei')).toBeVisible();
  expect(await getLetterState(mei, letterId)).toBe('delivered');

  await getButton(page, 'Break the seal').click();

  await expect(getButton(page, 'Reply')).toBeVisible();
  await expect.poll(() => getLetterState(mei, letterId)).toBe('opened');
});

test('an opened letter and its photo show after an offline restart', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const elements = [createTextElement(`Dear Lena,\n${LETTER_TEXT}`), await createMediaElement(mei, 'photo')];
  await sendLetter(mei, lena, '', { elements });
  const page = await openApp(lena);
  const photo = getButton(page, 'Photo').getByRole('img');
  await getRow(page, /Mei Unread/).click();
  await expect(photo).toBeVisible();
  await waitForStoredText(page, '"state":"opened"');

  await restartOffline(page);
  await getRow(page, /Mei.*plum tree/).click();

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getText(page, 'Dear Lena,')).toBeVisible();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('a letter first read offline is marked opened on reconnection', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const letterId = await sendLetter(mei, lena, LETTER_TEXT, { trigger: 'animation' });
  const page = await openApp(lena);
  await waitForStoredText(page, LETTER_TEXT);
  await restartOffline(page);
  await getRow(page, /Mei Unread/).click();
  await expect(getButton(page, 'Reply')).toBeVisible();
  expect(await getLetterState(mei, letterId)).toBe('delivered');

  await page.context().setOffline(false);

  await expect.poll(() => getLetterState(mei, letterId)).toBe('opened');
});

test('deleting a letter removes it from the Mailbox', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  await sendLetter(mei, lena, LETTER_TEXT);
  const page = await openApp(lena);
  await getRow(page, /Mei Unread/).click();

  await getButton(page, 'More').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete this letter?' }).getByRole('button', { name: 'Delete' }).click();

  await expect(getText(page, 'No letters yet – write your first')).toBeVisible();
});

test('cancelling a scheduled letter opens it in the Composer', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  await sendLetter(lena, mei, LETTER_TEXT, { sendAt: addDays(new Date(), 1).toISOString() });
  const page = await openApp(lena);
  await page.getByRole('tab', { name: 'Scheduled' }).click();

  await getButton(page, 'Cancel delivery').click();
  await getButton(page, 'Move to Drafts').click();

  await expect(page.locator('[contenteditable=true]').first()).toHaveText(LETTER_TEXT);
});

test('search finds a letter by Chinese text', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  await sendLetter(mei, lena, '院子里的梅花开了。');
  await sendLetter(mei, lena, '外婆包了饺子。');
  const page = await openApp(lena);

  await getButton(page, 'Search letters').click();
  await page.getByRole('textbox').fill('梅花');

  await expect(getRow(page, /Mei Unread/)).toHaveText([/院子里的梅花开了/]);
});

test('Write to Future me schedules the letter', async ({ openApp }) => {
  const page = await openApp(await createUser('Lena'));
  await getButton(page, 'Write to Future me').click();
  await typeLetter(page, LETTER_TEXT);

  await getButton(page, 'Send').click();

  await expect(page.getByRole('heading', { name: 'Sealed and scheduled' })).toBeVisible();
});

test('a Mailbox with only a scheduled letter leads to it', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  await sendLetter(lena, mei, LETTER_TEXT, { sendAt: addDays(new Date(), 1).toISOString() });
  const page = await openApp(lena);

  await getButton(page, 'See what’s scheduled').click();

  await expect(getRow(page, /To Mei/)).toBeVisible();
});
