import { expect, getButton } from '../support/fixtures';
import { addFromLibrary, chooseFromLibrary, drawLoops, generateMedia } from '../support/media';
import { captureScreen, CHINESE, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { getSampleLogin } from '../support/server';

test('Handwriting pad', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const page = await openApp(lena, '/compose');
  await getButton(page, 'Handwrite').click();
  await captureScreen(page, 'media/pad-empty');
  await drawLoops(page, 1);
  await page.getByRole('radio', { name: 'Red' }).click();
  await page.getByRole('radio', { name: 'Broad' }).click();
  await drawLoops(page, 2);
  await page.mouse.click(300, 290);
  await captureScreen(page, 'media/pad');
  await getButton(page, 'Add to letter').click();
  await addFromLibrary(page, 'Video', generateMedia('video'));
  await expect(getButton(page, 'Play video')).toBeVisible();
  await captureScreen(page, 'media/draft');

  const smallPage = await openApp(lena, '/compose', { ...DARK, ...CHINESE, ...SMALL_PHONE });
  await getButton(smallPage, '手写').click();
  await drawLoops(smallPage);
  await captureScreen(smallPage, 'media/pad-dark-chinese-small');
});

test('Voice recorder', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const page = await openApp(lena, '/compose');
  await getButton(page, 'Voice').click();
  await captureScreen(page, 'media/recorder');
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-3]/);
  await captureScreen(page, 'media/recorder-recording', { isLoading: true });
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Play voice note')).toBeEnabled();
  await captureScreen(page, 'media/recorder-review');

  const deniedPage = await openApp(lena, '/compose', { ...DARK, ...SMALL_PHONE, permissions: [] });
  await getButton(deniedPage, 'Voice').click();
  await getButton(deniedPage, 'Start recording').click();
  await expect(getButton(deniedPage, 'Open Settings')).toBeVisible();
  await captureScreen(deniedPage, 'media/recorder-denied-dark-small');
});

test('Avatar photo', async ({ openApp }) => {
  const page = await openApp(await getSampleLogin('Lena'), '/profile');
  await getButton(page, /Add a photo|Change photo/).click();
  await captureScreen(page, 'media/photo-source');
  await chooseFromLibrary(page, generateMedia('photo', { scene: 'BLOSSOM' }));
  await expect(getButton(page, 'Change photo')).toBeEnabled();
  await captureScreen(page, 'media/avatar');
});
