import { expect, getButton, getText, test } from './support/fixtures';
import { callApi, createFriends, createUser, sendLetter } from './support/server';
import { completeOnboarding, enterLatestCode, signInWithPhone, signOut } from './support/signIn';

test('a deep link survives sign-in and onboarding', async ({ openApp }) => {
  const page = await openApp(null, '/friends/add?id=K7QM42XD');

  await signInWithPhone(page, '202 555 0143');
  await completeOnboarding(page, 'Lena');

  await expect(page.getByLabel('Your friend’s ID')).toHaveValue('K7QM-42XD');
});

test('the next user of a phone sees none of the previous user’s letters', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  await sendLetter(mei, lena, 'A private line');
  const page = await openApp(lena);
  await expect(getText(page, 'A private line')).toBeVisible();

  await signOut(page);
  await signInWithPhone(page, '202 555 0188');
  await completeOnboarding(page, 'Ben');
  await expect(getText(page, 'No letters yet')).toBeVisible();
  await page.context().setOffline(true);

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(page.getByText('A private line')).toHaveCount(0);
});

test('a revoked session returns to sign-in', async ({ openApp }) => {
  const lena = await createUser('Lena');
  const page = await openApp(lena);
  await expect(getText(page, 'No letters yet')).toBeVisible();

  await callApi(lena, 'DELETE', '/auth/session');

  await expect(getButton(page, 'Send code')).toBeVisible();
});

test('a second contact is added by code', async ({ openApp }) => {
  const page = await openApp(await createUser('Lena'), '/settings');

  await getButton(page, /^Phone/).click();
  await page.getByLabel('Phone number').fill('(202) 555-0143');
  await getButton(page, 'Send code').click();
  await enterLatestCode(page);

  await expect(getButton(page, /^Phone \+12025550143/)).toBeVisible();
});

test('the chosen language applies at once and after a restart', async ({ openApp }) => {
  const page = await openApp(await createUser('Lena'), '/settings');

  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: '简体中文' }).click();
  await expect(getButton(page, '退出登录')).toBeVisible();
  await page.reload();

  await expect(getButton(page, '退出登录')).toBeVisible();
});
