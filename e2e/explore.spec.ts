import { typeLetter } from './support/composer';
import { expect, getButton, getText, test } from './support/fixtures';
import { openTab } from './support/gallery';
import { createFriends, createUser, sendLetter } from './support/server';

test('a published letter is liked and commented on, and its writer is followed', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const writerPage = await openApp(lena, `/letters/${await sendLetter(lena, mei, 'The plum tree flowered.')}`);
  await getButton(writerPage, 'More').click();
  await getButton(writerPage, /Publish to Explore/).click();
  await writerPage.getByLabel('Title').fill('Early spring');
  await getButton(writerPage, 'Publish').click();
  await expect(getText(writerPage, 'No comments yet')).toBeVisible();

  const readerPage = await openApp(await createUser('Jonas'), '/explore');
  await openTab(readerPage, 'Latest');
  await getButton(readerPage, /Early spring/).click();
  await readerPage.getByRole('checkbox', { name: 'Like, 0 likes' }).click();
  await readerPage.getByLabel('Write a comment').fill('Ours too!');
  await getButton(readerPage, 'Post comment').click();
  await readerPage.getByRole('link', { name: /Lena/ }).click();
  await getButton(readerPage, 'Follow').click();
  await expect(getText(readerPage, '1 follower')).toBeVisible();
  await getButton(readerPage, 'Back').click();
  await getButton(readerPage, 'Back').click();
  await openTab(readerPage, 'Following');

  await expect(getButton(readerPage, /Early spring/)).toBeVisible();
  await expect(getText(writerPage, 'Ours too!')).toBeVisible();
  await expect(writerPage.getByRole('checkbox', { name: 'Like, 1 like' })).toBeVisible();
});

test('an open letter goes from the Composer to Latest after a preview', async ({ openApp }) => {
  const page = await openApp(await createUser('Lena'), '/explore');
  await openTab(page, 'Latest');
  await getButton(page, 'Write an open letter').click();
  await typeLetter(page, 'To the ferry crew');
  await getButton(page, 'Send').click();

  await expect(page.getByRole('dialog').getByText('To the ferry crew')).toBeVisible();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Done').click();

  await expect(getButton(page, /To the ferry crew/)).toBeVisible();
});

test('a moderator adds a historical letter', async ({ openApp }) => {
  const page = await openApp(await createUser('Robin', 'moderator'), '/moderator');
  await getButton(page, 'Add a historical letter').click();
  await page.getByLabel('Title').fill('The orchard is ours');
  await page.getByLabel('Author').fill('Edda Lindqvist');
  await page.getByLabel('Year').fill('1962');
  await page.getByLabel('Source').fill('From a family album');
  await page.getByLabel('The letter').fill('We signed this morning.');

  await getButton(page, 'Add to Explore').click();

  await expect(getText(page, 'From a family album · 1962')).toBeVisible();
});
