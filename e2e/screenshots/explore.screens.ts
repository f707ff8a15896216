import { typeLetter } from '../support/composer';
import { getButton, getText } from '../support/fixtures';
import { openTab } from '../support/gallery';
import { captureScreen, CHINESE, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { createUser, getSampleLogin, sendLetter } from '../support/server';

test('Feeds and a post', async ({ openApp }) => {
  const page = await openApp(await getSampleLogin('Lena'), '/explore');
  await captureScreen(page, 'explore/curated');
  await openTab(page, 'Latest');
  await captureScreen(page, 'explore/latest');
  await getButton(page, /night ferry/).click();
  await captureScreen(page, 'explore/post');
  await page.getByLabel('Write a comment').fill('I hope that they read this.');
  await getButton(page, 'Post comment').click();
  await getText(page, /Lena · Just now/).waitFor();
  await captureScreen(page, 'explore/comments');
  await getButton(page, 'More').click();
  await captureScreen(page, 'explore/post-menu');
  await getButton(page, 'Report').click();
  await captureScreen(page, 'explore/report');
  await page.getByRole('radio', { name: /danger/ }).click();
  await captureScreen(page, 'explore/report-details');
  await getButton(page, 'Close').click();
  await page.getByRole('link', { name: /Amara/ }).first().click();
  await captureScreen(page, 'explore/author');
  await getButton(page, 'More').click();
  await getButton(page, 'Block Amara').click();
  await getButton(page, 'Block').click();
  await getText(page, 'You blocked Amara').waitFor();
  await captureScreen(page, 'explore/author-blocked');
});

test('Dark, small and Chinese', async ({ openApp }) => {
  const page = await openApp(await getSampleLogin('Lena'), '/explore', { ...DARK, ...CHINESE, ...SMALL_PHONE });
  await captureScreen(page, 'explore/curated-dark-chinese-small');
  await getButton(page, /orchard/).click();
  await captureScreen(page, 'explore/historical-dark-chinese-small');
});

test('Empty, offline and missing', async ({ openApp }) => {
  const login = await createUser('Wilhelmina Featherstonehaugh');
  const page = await openApp(login, '/explore');
  await openTab(page, 'Following');
  await captureScreen(page, 'explore/following-empty');
  await page.context().setOffline(true);
  await openTab(page, 'Latest');
  await captureScreen(page, 'explore/offline');
  await captureScreen(await openApp(login, `/authors/${login.userId}`, SMALL_PHONE), 'explore/own-page-empty-small');
  await captureScreen(await openApp(login, `/posts/${login.userId}`), 'explore/post-missing');
});

test('Publishing', async ({ openApp }) => {
  const [lena, mei] = [await getSampleLogin('Lena'), await getSampleLogin('Mei')];
  const letterId = await sendLetter(
    lena,
    mei,
    'Dear Mei,\nThe plum tree flowered a month early, and I thought of you.',
  );
  const page = await openApp(lena, `/letters/${letterId}`);
  await getButton(page, 'More').click();
  await captureScreen(page, 'explore/letter-menu');
  await getButton(page, /Publish to Explore/).click();
  await page.getByLabel('Title').fill('Early spring');
  await captureScreen(page, 'explore/publish');

  const composerPage = await openApp(lena, '/compose?recipientKind=open');
  await typeLetter(composerPage, 'To the postman\nThank you for never folding the photographs.');
  await getButton(composerPage, 'Send').click();
  await captureScreen(composerPage, 'explore/open-letter');
});
