import { expect, getButton, getText } from '../support/fixtures';
import { createEnvelopeItem, createOrder, openCheckout, payOrder, sendEnvelope } from '../support/payments';
import { captureScreen, CHINESE, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { advanceClock, callApi, createDraft, createFriends, createUser, getSampleLogin } from '../support/server';

const HARDEST_CASE = { ...DARK, ...CHINESE, ...SMALL_PHONE };

test('Adding and paying for a red envelope', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const draft = await createDraft(lena, mei, 'Dear Mei,\nI’ve booked the train.');
  const smallPage = await openApp(lena, `/compose?draftId=${draft.id}`, HARDEST_CASE);
  await getButton(smallPage, '红包').click();
  await smallPage.getByLabel('金额').fill('200.01');
  await getButton(smallPage, '去支付').click();
  await captureScreen(smallPage, 'money/sheet-error-dark-chinese-small');

  const page = await openApp(lena, `/compose?draftId=${draft.id}`);
  await getButton(page, 'Red envelope').click();
  await page.getByRole('radio', { name: '¥5.20' }).click();
  await page.getByLabel('Greeting').fill('For dumplings');
  await captureScreen(page, 'money/sheet');
  await getButton(page, /^Continue to payment/).click();
  await expect(getButton(page, 'Pay ¥5.20')).toBeVisible();
  await captureScreen(page, 'money/payment');

  const checkout = await openCheckout(page);
  await captureScreen(checkout, 'money/checkout');
  await captureScreen(page, 'money/payment-waiting', { isLoading: true });
  await getButton(checkout, /^Pay/).click({ noWaitAfter: true });
  await expect(getButton(page, 'Back to your letter')).toBeVisible();
  await captureScreen(page, 'money/payment-paid');
  await getButton(page, 'Back to your letter').click();
  await getButton(page, 'Red envelope · ¥5.20').click();
  await captureScreen(page, 'money/item-paid');
});

test('Failed payments', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const draft = await createDraft(lena, mei, 'Dear Mei,');
  const declinedOrder = await payOrder(lena, createEnvelopeItem(draft.id), 'failed');
  const page = await openApp(lena, `/payment/${declinedOrder.id}`);
  await expect(getText(page, 'Payment declined')).toBeVisible();
  await captureScreen(page, 'money/payment-declined');

  const order = await createOrder(lena, createEnvelopeItem(draft.id));
  const smallPage = await openApp(lena, `/payment/${order.id}`, HARDEST_CASE);
  await captureScreen(smallPage, 'money/payment-dark-chinese-small');
  await advanceClock({ minutes: 10 });
  await page.goto(`/payment/${order.id}`);
  await captureScreen(page, 'money/payment-timed-out');
  await getButton(page, 'Back to your letter').click();
  await getButton(page, 'Red envelope · Payment needed').click();
  await captureScreen(page, 'money/item-unpaid');
});

test('Claiming', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const { letterId } = await sendEnvelope(mei, lena);
  const page = await openApp(lena, `/letters/${letterId}`);
  await expect(getButton(page, 'Claim red envelope')).toBeVisible();
  await captureScreen(page, 'money/letter');
  await getButton(page, 'Claim red envelope').click();
  await expect(getText(page, '¥5.20 is in your wallet')).toBeVisible();
  await captureScreen(page, 'money/claim');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'money/letter-claimed');
  await getButton(page, /You claimed/).click();
  await captureScreen(page, 'money/claim-list');

  const largest = await sendEnvelope(mei, lena, 20_000);
  const smallPage = await openApp(lena, `/red-envelopes/${largest.id}`, HARDEST_CASE);
  await getButton(smallPage, '领取红包').click();
  await expect(getText(smallPage, '已存入钱包')).toBeVisible();
  await captureScreen(smallPage, 'money/claim-dark-chinese-small');

  const expired = await sendEnvelope(lena, mei);
  await advanceClock({ hours: 24 });
  await page.goto(`/letters/${expired.letterId}`);
  await expect(getText(page, /^Expired/)).toBeVisible();
  await captureScreen(page, 'money/letter-expired');
});

test('Wallet', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const page = await openApp(lena, '/wallet');
  await expect(getText(page, 'History')).toBeVisible();
  await captureScreen(page, 'money/wallet');
  await getButton(page, 'Withdraw').click();
  await getButton(page, /^All/).click();
  await captureScreen(page, 'money/withdraw');
  await getButton(page, 'Review withdrawal').click();
  await captureScreen(page, 'money/withdraw-confirm');
  await captureScreen(await openApp(lena, '/wallet', HARDEST_CASE), 'money/wallet-dark-chinese-small');
  await captureScreen(await openApp(await createUser('Ben'), '/wallet'), 'money/wallet-empty');
});

test('A reward whose worry was deleted', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const worry = await callApi(lena, 'POST', '/worries', { text: 'How do grown-ups make friends?' });
  await callApi(mei, 'POST', `/worries/${worry.id}/answers`, { text: 'Join the same class every week.' });
  const terms = { amountCents: 520, greeting: '', shareCount: 1 };
  await payOrder(lena, { kind: 'reward', worryId: worry.id, answerId: null, ...terms });
  await callApi(lena, 'DELETE', `/worries/${worry.id}`);

  const page = await openApp(mei, '/wallet');
  await expect(getButton(page, /A thank-you is waiting/)).toBeVisible();
  await captureScreen(page, 'money/wallet-claimable-reward');
  await getButton(page, /A thank-you is waiting/).click();
  await expect(getButton(page, /^Claim/)).toBeVisible();
});
