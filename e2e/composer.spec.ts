import type { Page } from '@playwright/test';

import { chooseRecipient, getEditor, sendFromComposer, typeLetter } from './support/composer';
import { expect, getButton, getText, test } from './support/fixtures';
import { addFromLibrary, drawLoops, expectImageLoaded, generateMedia } from './support/media';
import { restartOffline } from './support/offline';
import { callApi, createDraft, createFriends, createTextElement } from './support/server';

async function attachMedia(page: Page, tool: 'Photo' | 'Video', filePath: string) {
  await addFromLibrary(page, tool, filePath);
  await expect(getButton(page, `Remove ${tool}`)).toBeVisible();
}

async function openSealedLetter(page: Page) {
  await getButton(page, /^Lena/).click();
  await getButton(page, 'Break the seal').click();
}

test('a letter with every kind of element reaches a friend, and everything plays', async ({ openApp }) => {
  test.slow();
  const [lena, mei] = await createFriends();
  const page = await openApp(lena, '/compose');
  await chooseRecipient(page, 'Mei');
  await typeLetter(page, 'Dear Mei, 1 < 2 & <b>plums</b>');
  await attachMedia(page, 'Photo', generateMedia('photo', { width: 4000, height: 3000 }));
  await getButton(page, 'Voice').click();
  await getButton(page, 'Start recording').click();
  await expect(getText(page, /0:0[3-9]/)).toBeVisible();
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Add to letter').click();
  await attachMedia(page, 'Video', generateMedia('video'));
  await getButton(page, 'Sticker').click();
  await getButton(page, 'Teacup').click();
  await getButton(page, 'Handwrite').click();
  await drawLoops(page);
  await getButton(page, 'Add to letter').click();
  await expect(getButton(page, 'Remove Handwriting')).toBeVisible();

  await sendFromComposer(page);

  const readerPage = await openApp(mei);
  await openSealedLetter(readerPage);
  await expect(getText(readerPage, 'Dear Mei, 1 < 2 & <b>plums</b>')).toBeVisible();
  await expectImageLoaded(getButton(readerPage, 'Photo').locator('img').first());
  await getButton(readerPage, 'Play voice note').click();
  await expect(getButton(readerPage, 'Pause voice note')).toBeVisible();
  await getButton(readerPage, 'Play video').click();
  await expect
    .poll(() => readerPage.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await expect(readerPage.getByRole('img', { name: 'Teacup' })).toBeVisible();
  await readerPage.getByAltText('Handwriting').scrollIntoViewIfNeeded();
  await expectImageLoaded(readerPage.getByAltText('Handwriting'));
});

test('a letter written offline with a photo survives a reload and is sent after reconnecting', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const page = await openApp(lena, '/drafts');
  await getButton(page, 'Write a letter').click();
  await chooseRecipient(page, 'Mei');
  await page.context().setOffline(true);
  await typeLetter(page, 'From the tunnel');
  await attachMedia(page, 'Photo', generateMedia('photo'));
  await getButton(page, 'Close').click();

  await restartOffline(page, '/drafts');

  await getButton(page, /^Mei.*Only on this phone/).click();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expectImageLoaded(getButton(page, 'Add a caption').locator('img'));
  await page.context().setOffline(false);
  await sendFromComposer(page);

  const readerPage = await openApp(mei);
  await openSealedLetter(readerPage);
  await expect(getText(readerPage, 'From the tunnel')).toBeVisible();
  await expectImageLoaded(getButton(readerPage, 'Photo').locator('img').first());
});

test('an offline edit that conflicts continues as a second draft', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const draft = await createDraft(lena, mei, 'Dear Mei,');
  const page = await openApp(lena, '/drafts');
  await getButton(page, /^Mei/).click();
  await page.context().setOffline(true);
  await typeLetter(page, ' from phone 1');
  const content = { ...draft.content, elements: [createTextElement('Dear Mei, from phone 2')] };
  await callApi(lena, 'PUT', `/drafts/${draft.id}`, { baseRevision: draft.revision, content });

  await page.context().setOffline(false);

  await expect(getText(page, /kept as a new draft/)).toBeVisible();
  await typeLetter(page, ', continued');
  await expect(getEditor(page)).toHaveText('Dear Mei, from phone 1, continued');
  await getButton(page, 'Close').click();
  await expect(getButton(page, /from phone 1, continued.*Second version/)).toBeVisible();
  await expect(getButton(page, /from phone 2/)).toBeVisible();
});
