import { expect, getText, test } from '../support/fixtures';
import { completeOnboarding, signInWithPhone } from '../support/signIn';

test('a new phone number leads to the empty Mailbox', async ({ openApp }) => {
  const page = await openApp(null);

  await signInWithPhone(page, '202 555 0143');
  await completeOnboarding(page, 'Lena');

  await expect(getText(page, 'No letters yet – write your first')).toBeVisible();
});
