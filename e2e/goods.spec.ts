import { readFile } from 'node:fs/promises';

import { chooseRecipient, sendFromComposer, typeLetter } from './support/composer';
import { expect, getButton, getText, test } from './support/fixtures';
import { ADDRESS, fillAddress, findShipment, moveShipment } from './support/goods';
import { completeCheckout } from './support/payments';
import { callApi, createFriends, createUser, sendLetter } from './support/server';

test('a printed letter goes from payment to delivered', async ({ openApp }) => {
  const lena = await createUser('Lena');
  const page = await openApp(lena, '/compose');
  await chooseRecipient(page, 'A postal address');
  await typeLetter(page, 'The plum tree flowered early.');
  await getButton(page, 'Send').click();
  await fillAddress(page);
  await getButton(page, 'Preview the print').click();
  await expect(page.getByRole('img', { name: 'Page 1 of the print' })).toBeVisible();
  await getButton(page, 'Continue to payment · ¥12.00').click();
  await completeCheckout(page, 'Pay');
  await getButton(page, 'Back to your letter').click();
  await expect(getButton(page, 'Printed copy · ¥12.00')).toBeVisible();
  await sendFromComposer(page);

  const [order] = (await callApi(lena, 'GET', '/orders')).items;
  await expect.poll(() => findShipment(order.id)).toMatchObject({ kind: 'letter', address: ADDRESS });
  const ordersPage = await openApp(lena, '/orders');
  await getButton(ordersPage, /Being prepared/).click();
  await moveShipment(order.id, 'shipped');
  await expect(getText(ordersPage, /^SP\d{9}$/)).toBeVisible();
  await moveShipment(order.id, 'delivered');
  await getButton(ordersPage, 'Back').click();
  await expect(getButton(ordersPage, /Printed copy.*Delivered/)).toBeVisible();
});

test('a recipient saves a letter as a PDF', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const page = await openApp(mei, `/letters/${await sendLetter(lena, mei, 'Come home soon')}`);
  const download = page.waitForEvent('download');

  await getButton(page, 'More').click();
  await getButton(page, 'Save as PDF').click();

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
});
