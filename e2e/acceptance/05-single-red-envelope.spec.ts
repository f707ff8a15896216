import { expect, getButton, getText, test } from '../support/fixtures';
import { sendEnvelope } from '../support/payments';
import { callApi, createFriends } from '../support/server';

test('a 5.20 envelope raises the wallet by 520 cents, once', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const envelope = await sendEnvelope(lena, mei, 520);
  const page = await openApp(mei);

  await getButton(page, /Lena/).click();
  await getButton(page, 'Claim red envelope').click();
  await expect(getText(page, '¥5.20 is in your wallet')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getText(page, 'You claimed ¥5.20')).toBeVisible();
  await expect(getButton(page, 'Claim red envelope')).toHaveCount(0);
  await expect(callApi(mei, 'POST', `/red-envelopes/${envelope.id}/claim`)).rejects.toThrow('envelope_already_claimed');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(getButton(page, /^Wallet/)).toContainText('¥5.20');
});
