import { expect, getButton, getText, test } from '../support/fixtures';
import { fillAddress, findShipment } from '../support/goods';
import { completeCheckout } from '../support/payments';
import { advanceClock, callApi, createDraft, createFriends, resetServer } from '../support/server';

test('a declined gift payment fails the order, keeps the draft and ships nothing', async ({ openApp }) => {
  await resetServer({ hasSampleData: true });
  const [writer, friend] = await createFriends('Ada', 'Bo');
  const draft = await createDraft(writer, friend, 'Something for your desk');
  const page = await openApp(writer, `/compose?draftId=${draft.id}`);
  await getButton(page, 'Gift').click();
  await getButton(page, /^Jasmine tea/).click();
  await getButton(page, /^Choose this gift/).click();
  await fillAddress(page);
  await getButton(page, 'Continue to payment · ¥68.00').click();

  await completeCheckout(page, 'Decline');

  await expect(getText(page, 'Payment declined')).toBeVisible();
  await getButton(page, 'Back to your letter').click();
  await expect(getButton(page, 'Jasmine tea · Payment needed')).toBeVisible();
  await advanceClock({ minutes: 15 });
  const [order] = await callApi(writer, 'GET', `/letters/${draft.id}/orders`);
  expect(order.state).toBe('failed');
  expect((await callApi(writer, 'GET', '/drafts')).items).toMatchObject([{ id: draft.id, state: 'draft' }]);
  expect(await findShipment(order.id)).toBeUndefined();
});
