import { execFileSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';

import { API_URL } from '../support/addresses';
import { expect, getButton } from '../support/fixtures';
import { createMediaElement } from '../support/media';
import { captureScreen, CHINESE, DARK, test } from '../support/screenshots';
import { callApi, createTextElement, getSampleLogin, sendLetter } from '../support/server';

const ANYONE = { kind: 'link', id: null, name: '' };

test('Letter links', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const text = createTextElement('Dear Grandma,\nThe plum tree flowered early this year, and I thought of you.');
  const elements = [text, await createMediaElement(lena, 'photo'), await createMediaElement(lena, 'audio')];
  const letterId = await sendLetter(lena, null, '', { recipient: ANYONE, elements, paper: 'airmail' });
  const { url } = await callApi(lena, 'PUT', `/letters/${letterId}/link`);

  const page = await openApp(lena, `/letters/${letterId}`);
  await getButton(page, 'More').click();
  await getButton(page, 'Share by link').click();
  await captureScreen(page, 'keepsakes/link-sheet');
  await captureScreen(await openApp(null, url, CHINESE), 'keepsakes/link-page-chinese');
  await page.goto(url);
  await getButton(page, 'Break the seal').click();
  await expect(page.getByRole('article')).toBeVisible();
  await page.screenshot({ path: 'screenshots/keepsakes/link-page-open.png', animations: 'disabled' });

  const scheduledId = await sendLetter(lena, null, 'Later', { recipient: ANYONE, sendAt: new Date(Date.now() + 1e10) });
  await page.goto((await callApi(lena, 'PUT', `/letters/${scheduledId}/link`)).url);
  await page.screenshot({ path: 'screenshots/keepsakes/link-page-scheduled.png' });
  await page.goto(`${API_URL}/l/revoked`);
  await page.screenshot({ path: 'screenshots/keepsakes/link-page-missing.png' });
});

test('Export and deletion', async ({ openApp }, testInfo) => {
  const lena = await getSampleLogin('Lena');
  await captureScreen(await openApp(lena, '/settings/delete-account'), 'keepsakes/deletion');
  await captureScreen(
    await openApp(lena, '/settings/export', { ...DARK, ...CHINESE }),
    'keepsakes/export-dark-chinese',
  );

  const page = await openApp(lena, '/settings/export');
  await getButton(page, 'Start export').click();
  await expect(getButton(page, 'Save or share the ZIP')).toBeVisible();
  await captureScreen(page, 'keepsakes/export-ready');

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
  await page.goto(pathToFileURL(`${outputDirectory}/index.html`).href);
  await page.screenshot({ path: 'screenshots/keepsakes/export-index.png' });
  await page.getByRole('link', { name: /Mei/ }).first().click();
  await page.waitForLoadState();
  await page.screenshot({ path: 'screenshots/keepsakes/export-letter.png', animations: 'disabled' });
});
