import type { Page } from '@playwright/test';

import { expect, getButton, getText } from '../support/fixtures';
import { captureScreen, CHINESE, DARK, LARGE_PHONE, SMALL_PHONE, test } from '../support/screenshots';
import { createFriends, createUser, getSampleLogin, sendLetter } from '../support/server';

const FRAME_INTERVAL_MS = 230;
const FRAME_COUNT = 9;

function openRow(page: Page, name: RegExp) {
  return page.getByRole('button', { name }).first().click();
}

test('Mailbox', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const page = await openApp(lena);
  await captureScreen(page, 'mailbox/all');
  await page.getByRole('tab', { name: 'Sent' }).click();
  await captureScreen(page, 'mailbox/sent');
  await page.getByRole('tab', { name: 'Scheduled' }).click();
  await captureScreen(page, 'mailbox/scheduled');
  await getButton(page, 'Cancel delivery').first().click();
  await captureScreen(page, 'mailbox/cancel');
  await captureScreen(await openApp(lena, '/', { ...DARK, ...CHINESE, ...SMALL_PHONE }), 'mailbox/dark-chinese-small');
});

test('Empty Mailbox', async ({ openApp }) => {
  const newcomer = await createUser('Robin');
  await captureScreen(await openApp(newcomer, '/', SMALL_PHONE), 'mailbox/empty-small');
  const page = await openApp(newcomer);
  await expect(getButton(page, 'Add a friend')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'mailbox/empty-offline');
});

test('Search', async ({ openApp }) => {
  const page = await openApp(await getSampleLogin('Lena'), '/search');
  await captureScreen(page, 'mailbox/search');
  await page.getByRole('textbox').fill('night');
  await expect(page.getByRole('button', { name: /Amara.*night/ })).toBeVisible();
  await captureScreen(page, 'mailbox/search-results');
  await page.getByRole('textbox').fill('zeppelin');
  await expect(getText(page, 'No letters match')).toBeVisible();
  await captureScreen(page, 'mailbox/search-empty');
});

test('Letter view', async ({ openApp }) => {
  const page = await openApp(await getSampleLogin('Lena'));
  await openRow(page, /Mei Unread.*Handwriting/);
  await captureScreen(page, 'letter/sealed');
  await getButton(page, 'Break the seal').click();
  await expect(getButton(page, 'Reply')).toBeVisible();
  await captureScreen(page, 'letter/opened');
  await getButton(page, 'More').click();
  await captureScreen(page, 'letter/menu');
  await getButton(page, 'Close').click();

  for (const [name, row] of Object.entries({ kraft: /old kite/, ruled: /You, a year ago/, blossom: /Three things/ })) {
    await getButton(page, 'Back').click();
    await openRow(page, row);
    await captureScreen(page, `letter/${name}`);
  }
  await getButton(page, 'Our bench, October').click();
  await captureScreen(page, 'letter/photo-viewer');
});

test('Letter view on other phones', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const darkPage = await openApp(lena, '/', { ...DARK, ...LARGE_PHONE });
  await openRow(darkPage, /Sam Unread/);
  await expect(getButton(darkPage, 'Reply')).toBeVisible();
  await captureScreen(darkPage, 'letter/airmail-dark-large');

  const [sender, recipient] = await createFriends('Maximiliana Wolkenstein-Okafor', '林晓梅');
  const letterId = await sendLetter(sender, recipient, '亲爱的晓梅：\n院子里的梅花开了，等你回来看。', {
    trigger: 'tapSeal',
  });
  const smallPage = await openApp(recipient, `/letters/${letterId}`, { ...CHINESE, ...SMALL_PHONE });
  await captureScreen(smallPage, 'letter/sealed-chinese-small');
  await getButton(smallPage, '拆开火漆').click();
  await expect(getButton(smallPage, '回信')).toBeVisible();
  await captureScreen(smallPage, 'letter/opened-chinese-small');
});

for (const trigger of ['tapSeal', 'animation', 'music']) {
  test(`Frames of the ${trigger} trigger`, async ({ openApp }) => {
    const [lena, mei] = await createFriends();
    await sendLetter(mei, lena, 'Dear Lena,\nThe plum tree flowered early this year.', { trigger });
    const page = await openApp(lena, '/', { reducedMotion: 'no-preference' });
    await page.clock.install();
    await page.reload();
    await expect(page.getByRole('img', { name: 'Unread' })).toBeVisible();
    await page.waitForLoadState('networkidle');
    await page.clock.pauseAt(Date.now() + 5000);

    await openRow(page, /Mei Unread/);
    if (trigger === 'tapSeal') await getButton(page, 'Break the seal').click();
    for (let frameIndex = 1; frameIndex <= FRAME_COUNT; frameIndex += 1) {
      await page.clock.runFor(FRAME_INTERVAL_MS);
      await page.screenshot({ path: `screenshots/opening/${trigger}-${frameIndex}.png` });
    }
    await expect(getButton(page, 'Reply')).toBeVisible();
  });
}
