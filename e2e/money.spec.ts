import { sendFromComposer, typeLetter } from './support/composer';
import { expect, getButton, getText, test } from './support/fixtures';
import { completeCheckout, createEnvelopeItem, createOrder, payOrder, sendEnvelope } from './support/payments';
import { advanceClock, callApi, createDraft, createFriends } from './support/server';

test('a new letter takes a red envelope and is sent with it', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const page = await openApp(lena, `/compose?recipientKind=friend&recipientId=${mei.userId}&recipientName=Mei`);
  await typeLetter(page, 'Happy New Year');

  await getButton(page, 'Red envelope').click();
  await page.getByLabel('Amount').fill('5,20');
  await getButton(page, 'Continue to payment · ¥5.20').click();
  await completeCheckout(page, 'Pay');
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  await getButton(page, 'Back to your letter').click();
  await expect(getButton(page, 'Red envelope · ¥5.20')).toBeVisible();
  await sendFromComposer(page);

  expect((await callApi(mei, 'GET', '/mailbox')).items).toMatchObject([{ attachmentKinds: ['envelope'] }]);
});

test('a payment resumes after a restart, and can be repeated after it times out', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const draft = await createDraft(lena, mei, 'Happy New Year');
  await createOrder(lena, createEnvelopeItem(draft.id));

  const page = await openApp(lena);
  await expect(getButton(page, 'Pay ¥5.20')).toBeVisible();
  await advanceClock({ minutes: 10 });
  await expect(getText(page, 'Payment timed out')).toBeVisible();
  await getButton(page, 'Try again').click();
  await completeCheckout(page, 'Pay');
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();
  await getButton(page, 'Back to your letter').click();

  await expect(getButton(page, 'Red envelope · ¥5.20')).toBeVisible();
});

test('removing a paid envelope refunds the wallet', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const draft = await createDraft(lena, mei, 'Happy New Year');
  await payOrder(lena, createEnvelopeItem(draft.id));
  const page = await openApp(lena, `/compose?draftId=${draft.id}`);

  await getButton(page, 'Red envelope · ¥5.20').click();
  await getButton(page, 'Remove from letter').click();
  await getButton(page, 'Remove and refund').click();

  await expect(getButton(page, 'Red envelope')).toBeVisible();
  expect(await callApi(lena, 'GET', '/wallet')).toEqual({ balanceCents: 520 });
});

test('a withdrawal lowers the balance and is paid out', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const envelope = await sendEnvelope(lena, mei, 6600);
  await callApi(mei, 'POST', `/red-envelopes/${envelope.id}/claim`);
  const page = await openApp(mei, '/wallet');

  await getButton(page, 'Withdraw').click();
  await page.getByLabel('Amount').fill('50');
  await page.getByLabel('Account holder').fill('Mei Lin');
  await page.getByLabel('Account number').fill('6222 0212 3456 7891');
  await getButton(page, 'Review withdrawal').click();
  await getButton(page, 'Withdraw ¥50.00').click();

  await expect(getText(page, '¥16.00')).toBeVisible();
  await expect(getText(page, '−¥50.00')).toBeVisible();
  await expect(getText(page, /^Paid out/)).toBeVisible();
});
