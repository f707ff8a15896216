import { getButton } from '../support/fixtures';
import { captureScreen, CHINESE, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { createUser, getSampleLogin } from '../support/server';

test('Blue bird', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const page = await openApp(lena, '/explore');
  await captureScreen(page, 'worries/explore-card');
  await getButton(page, /^Blue bird/).click();
  await captureScreen(page, 'worries/feed');
  await getButton(page, 'Worry options').first().click();
  await captureScreen(page, 'worries/options');
  await getButton(page, 'Close').click();
  await getButton(page, /^I moved here/).click();
  await captureScreen(page, 'worries/unanswered');
  await getButton(page, 'Back').click();
  await getButton(page, /^My grandmother/).click();
  await captureScreen(page, 'worries/reward-to-claim');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Mine' }).click();
  await getButton(page, /^I was offered/).click();
  await captureScreen(page, 'worries/own-worry');
  await getButton(page, /Share a red envelope/).click();
  await captureScreen(page, 'worries/shared-reward');

  const newPage = await openApp(await createUser('Ines'), '/blue-bird');
  await newPage.getByRole('tab', { name: 'Mine' }).click();
  await captureScreen(newPage, 'worries/empty');
  await getButton(newPage, 'Post worry').click();
  await newPage.getByLabel('What’s on your mind?').fill('I keep putting off a call that I know I should make.');
  await captureScreen(newPage, 'worries/post');

  const smallPage = await openApp(lena, '/blue-bird', { ...DARK, ...CHINESE, ...SMALL_PHONE });
  await captureScreen(smallPage, 'worries/feed-dark-chinese-small');
  await getButton(smallPage, /^My brother/).click();
  await captureScreen(smallPage, 'worries/thread-dark-chinese-small');
});
