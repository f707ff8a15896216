import { captureScreen, CHINESE, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { getSampleLogin } from '../support/server';

test('Me', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  await captureScreen(await openApp(lena, '/me'), 'profile/me');
  await captureScreen(
    await openApp(lena, '/me', { ...DARK, ...CHINESE, ...SMALL_PHONE }),
    'profile/me-dark-chinese-small',
  );
  await captureScreen(await openApp(lena, '/profile'), 'profile/edit');
  await captureScreen(await openApp(lena, '/'), 'profile/mailbox');
});
