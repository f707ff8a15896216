import { execFileSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';

import type { Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { typeLetter } from './support/composer';
import { expect, getButton, getText, test } from './support/fixtures';
import { createMediaElement, expectImageLoaded } from './support/media';
import { callApi, createFriends, createTextElement, createUser, sendLetter } from './support/server';

const ANYONE = { kind: 'link', id: null, name: '' };

async function expectVoiceNoteToPlay(page: Page) {
  const audio = page.getByLabel('Voice note');
  await audio.evaluate((element: HTMLAudioElement) => element.play());
  await expect.poll(() => audio.evaluate((element: HTMLAudioElement) => element.currentTime)).toBeGreaterThan(0);
}

test('a letter is addressed to anyone with the link', async ({ openApp }) => {
  const page = await openApp(await createUser('Lena'), '/compose');

  await typeLetter(page, 'For whoever finds this');
  await getButton(page, /^To:/).click();
  await page.getByRole('radio', { name: /^Anyone with the link/ }).click();
  await getButton(page, 'Send').click();
  await getButton(page, 'Get the link').click();

  await page.goto(await getText(page, `${API_URL}/l/`).innerText());
  await getButton(page, 'Break the seal').click();
  await expect(getText(page, 'For whoever finds this')).toBeVisible();
});

test('a signed-out reader unseals a link and plays its voice note, until it is revoked', async ({ openApp }) => {
  const lena = await createUser('Lena');
  const letterId = await sendLetter(lena, null, '', {
    recipient: ANYONE,
    elements: [await createMediaElement(lena, 'audio')],
  });
  const { url } = await callApi(lena, 'PUT', `/letters/${letterId}/link`);
  const readerPage = await openApp(null, url);

  await getButton(readerPage, 'Break the seal').click();
  await expectVoiceNoteToPlay(readerPage);

  const writerPage = await openApp(lena, `/letters/${letterId}`);
  await getButton(writerPage, 'More').click();
  await getButton(writerPage, 'Share by link').click();
  await getButton(writerPage, 'Switch the link off').click();
  await getButton(writerPage, 'Switch off').click();
  await expect(getButton(writerPage, 'Create a link')).toBeVisible();

  expect((await readerPage.reload()).status()).toBe(404);
  await expect(getText(readerPage, 'This letter is no longer here')).toBeVisible();
});

test('the export opens with no server', async ({ openApp }, testInfo) => {
  const [lena, mei] = await createFriends();
  const media = [await createMediaElement(mei, 'photo'), await createMediaElement(mei, 'audio')];
  await sendLetter(mei, lena, '', { elements: [createTextElement('The plum tree flowered'), ...media] });
  const page = await openApp(lena, '/settings/export');

  await getButton(page, 'Start export').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Save or share the ZIP').click();
  const outputDirectory = testInfo.outputPath('export');
  execFileSync('server/.venv/bin/python', [
    '-m',
    'zipfile',
    '--extract',
    await (await download).path(),
    outputDirectory,
  ]);

  await page.context().setOffline(true);
  await page.goto(pathToFileURL(`${outputDirectory}/index.html`).href);
  await page.getByRole('link', { name: /From Mei/ }).click();
  await expect(getText(page, 'The plum tree flowered')).toBeVisible();
  await expectImageLoaded(page.getByAltText('Photo'));
  await expectVoiceNoteToPlay(page);
});

test('a deleted account’s letter stays with its recipient', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  await sendLetter(lena, mei, 'Goodbye for now');
  const page = await openApp(lena, '/settings');

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(getButton(page, 'Send code')).toBeVisible();

  await expect(getButton(await openApp(mei), /Deleted account.*Goodbye for now/)).toBeVisible();
});
