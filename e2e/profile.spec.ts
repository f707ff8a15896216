import { expect, getButton, getText, test } from './support/fixtures';
import { createUser } from './support/server';

test('an edited nickname shows on Me', async ({ openApp }) => {
  const page = await openApp(await createUser('Lena'), '/me');

  await getButton(page, 'Edit profile').click();
  await page.getByLabel('Nickname').fill('Lena Berg');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Lena Berg')).toBeVisible();
});

test('leaving an edited profile asks first', async ({ openApp }) => {
  const page = await openApp(await createUser('Lena'), '/me');
  await getButton(page, 'Edit profile').click();
  await page.getByLabel('Nickname').fill('Lena Berg');

  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Keep editing')).toBeVisible();
});
