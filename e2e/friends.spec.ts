import { expect, getButton, getText, test } from './support/fixtures';
import { createFriends, createUser } from './support/server';

test('a scanned request appears live and is accepted', async ({ openApp }) => {
  const [lena, mei] = [await createUser('Lena'), await createUser('Mei')];
  const meiPage = await openApp(mei, '/friends');
  const lenaPage = await openApp(lena, '/friends');

  await getButton(lenaPage, 'Add a friend').click();
  await getButton(lenaPage, 'Scan a QR code').click();
  await lenaPage.getByLabel('Text of the QR code').fill(`waxwing://friends/add?id=${mei.publicId}`);
  await lenaPage.keyboard.press('Enter');
  await getButton(meiPage, 'Accept').click();

  await expect(getButton(lenaPage, 'Mei')).toBeVisible();
});

test('a blocked friend can be unblocked in Settings', async ({ openApp }) => {
  const [lena] = await createFriends();
  const page = await openApp(lena, '/friends');
  await getButton(page, 'Mei').click();
  await getButton(page, 'Block').click();
  await page.getByRole('dialog', { name: 'Block Mei?' }).getByRole('button', { name: 'Block' }).click();
  await expect(getText(page, 'No friends yet')).toBeVisible();

  await page.goto('/settings/blocked');
  await getButton(page, 'Unblock').click();

  await expect(getText(page, 'Nobody is blocked')).toBeVisible();
});
