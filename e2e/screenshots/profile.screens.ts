import { expect, getButton, getText } from '../support/fixtures';
import { captureScreen, CHINESE, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { createUser, getSampleLogin } from '../support/server';
import { enterLatestCode } from '../support/signIn';

const HARDEST_CASE = { ...DARK, ...CHINESE, ...SMALL_PHONE };

test('Sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel('Phone number').fill('202 555 0143');
  await captureScreen(page, 'account/sign-in');
  await getButton(page, /^Country code/).click();
  await captureScreen(page, 'account/country');
  await getButton(page, 'Close').click();

  await page.context().setOffline(true);
  await getButton(page, 'Send code').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'account/sign-in-offline');
  await page.context().setOffline(false);
  await getButton(page, 'Retry').click();

  await page.getByLabel('6-digit code').fill('047');
  await captureScreen(page, 'account/code');
  await enterLatestCode(page);
  await page.getByLabel('Nickname').fill('Lena');
  await captureScreen(page, 'account/onboarding');
  await captureScreen(await openApp(null, '/', HARDEST_CASE), 'account/sign-in-dark-chinese-small');
  await captureScreen(await openApp(null, '/legal/privacy'), 'account/privacy');
});

test('Me and Settings', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const page = await openApp(lena);
  for (const path of [
    'me',
    'profile',
    'settings',
    'settings/contact',
    'settings/notifications',
    'settings/blocked',
    'unknown-link',
  ]) {
    await page.goto(`/${path}`);
    await captureScreen(page, `account/${path.replace('/', '-')}`);
  }
  await captureScreen(await openApp(lena, '/me', HARDEST_CASE), 'account/me-dark-chinese-small');
  await captureScreen(
    await openApp(await createUser('Alexandria Montgomery-Fairfaxe'), '/me', SMALL_PHONE),
    'account/me-long-name',
  );
});

test('Friends', async ({ openApp }) => {
  const page = await openApp(await getSampleLogin('Lena'), '/friends');
  await expect(getText(page, 'Noor')).toBeVisible();
  await captureScreen(page, 'friends/list');
  await getButton(page, 'Mei').click();
  await captureScreen(page, 'friends/menu');
  await page.goto('/friends/add');
  await captureScreen(page, 'friends/add');
  await getButton(page, 'Scan a QR code').click();
  await captureScreen(page, 'friends/scan');
  await captureScreen(await openApp(await createUser('Ben'), '/friends'), 'friends/empty');
});
