import type { Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { typeLetter } from './support/composer';
import { expect, getButton, getText, test } from './support/fixtures';
import {
  addFromLibrary,
  chooseFromLibrary,
  createMediaElement,
  expectImageLoaded,
  generateMedia,
} from './support/media';
import { createFriends, sendLetter } from './support/server';

const getImage = (page: Page, name: string) => page.locator(`img[alt="${name}"]`).filter({ visible: true });

test('a photo is downloaded once, even across a restart', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const letterId = await sendLetter(lena, mei, '', { elements: [await createMediaElement(lena, 'photo')] });
  const page = await openApp(mei, `/letters/${letterId}`);
  await expectImageLoaded(getImage(page, 'Photo'));
  const mediaRequests: string[] = [];
  page.on(
    'request',
    (request) =>
      request.url().startsWith(API_URL) && request.url().includes('media') && mediaRequests.push(request.url()),
  );

  await page.reload();

  await expectImageLoaded(getImage(page, 'Photo'));
  expect(mediaRequests).toEqual([]);
});

test('a video that takes the letter beyond 50 MB is refused before any upload', async ({ openApp }) => {
  const [lena] = await createFriends();
  const page = await openApp(lena, '/compose');
  const video = generateMedia('video', { byteSize: 25_500_000 });
  await typeLetter(page, 'Still here');
  await addFromLibrary(page, 'Video', video);
  await expect(getButton(page, 'Play video')).toBeVisible();

  await addFromLibrary(page, 'Video', video);

  await expect(getText(page, 'That makes 51 MB. A letter holds up to 50 MB.')).toBeVisible();
  await expect(getButton(page, 'Play video')).toHaveCount(1);
  await expect(getText(page, 'Still here')).toBeVisible();
});

test('a friend sees a new avatar photo', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const page = await openApp(lena, '/profile');

  await getButton(page, 'Add a photo').click();
  await chooseFromLibrary(page, generateMedia('photo'));
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page).not.toHaveURL(/profile/);

  await expectImageLoaded((await openApp(mei, '/friends')).locator('img'));
});
