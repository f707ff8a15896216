import { expect, getButton, getText, test } from '../support/fixtures';
import { sendEnvelope } from '../support/payments';
import { advanceClock, createFriends } from '../support/server';

test('an unclaimed envelope expires after 24 hours and refunds its sender', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const { letterId } = await sendEnvelope(lena, mei, 888);
  const recipientPage = await openApp(mei, `/letters/${letterId}`);
  await expect(getButton(recipientPage, 'Claim red envelope')).toBeVisible();

  await advanceClock({ hours: 24 });

  await expect(getText(recipientPage, 'Expired')).toBeVisible();
  await expect(getButton(recipientPage, 'Claim red envelope')).toHaveCount(0);
  const senderPage = await openApp(lena, `/letters/${letterId}`);
  await expect(getText(senderPage, 'Expired · ¥8.88 returned to your wallet')).toBeVisible();
  await senderPage.goto('/me');
  await expect(getButton(senderPage, /^Wallet/)).toContainText('¥8.88');
});
