import { expect, getButton, getText } from '../support/fixtures';
import { ADDRESS, fillAddress } from '../support/goods';
import { createMediaElement } from '../support/media';
import { payOrder } from '../support/payments';
import { captureScreen, CHINESE, DARK, SMALL_PHONE, test } from '../support/screenshots';
import { callApi, createDraft, createTextElement, createUser, getSampleLogin } from '../support/server';

const TEXT =
  'Dear Mei,\nI’ve booked the train. Don’t tell Grandma, I want to see her face. Here is the view I’m leaving behind.';

test('Gifts', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const draft = await createDraft(lena, await getSampleLogin('Mei'), TEXT);
  const page = await openApp(lena, `/compose?draftId=${draft.id}`);
  await getButton(page, 'Gift').click();
  await captureScreen(page, 'goods/gifts');
  await getButton(page, /^Jasmine tea/).click();
  await captureScreen(page, 'goods/gift-sheet');
  await getButton(page, /^Choose this gift/).click();
  await getButton(page, /^Continue to payment/).click();
  await captureScreen(page, 'goods/gift-address-errors');
  await getButton(page, /^Mei Lin/).click();
  await captureScreen(page, 'goods/gift-address');

  const smallPage = await openApp(lena, `/gifts?draftId=${draft.id}`, { ...DARK, ...CHINESE, ...SMALL_PHONE });
  await captureScreen(smallPage, 'goods/gifts-dark-chinese-small');
  await getButton(smallPage, /^茉莉花茶/).click();
  await captureScreen(smallPage, 'goods/gift-sheet-dark-chinese-small');
  await getButton(smallPage, /^就选这件/).click();
  await captureScreen(smallPage, 'goods/gift-address-dark-chinese-small');
});

test('Printed letter', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const elements = [createTextElement(TEXT), await createMediaElement(lena, 'photo')];
  const draft = await createDraft(lena, null, '', { paper: 'airmail', elements });
  const page = await openApp(lena, `/compose?draftId=${draft.id}`);
  await getButton(page, /^To: /).click();
  await captureScreen(page, 'goods/postal-recipient');
  await page.getByRole('radio', { name: 'A postal address' }).click();
  await getButton(page, /^Schedule/).click();
  await captureScreen(page, 'goods/schedule');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await getButton(page, 'Printed copy').click();
  await fillAddress(page);
  await captureScreen(page, 'goods/print-address');
  await getButton(page, 'Preview the print').click();
  await captureScreen(page, 'goods/print-review');
});

test('Print notices', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const elements = [createTextElement('奶奶，梅花开了。안녕'), await createMediaElement(lena, 'audio')];
  const draft = await createDraft(lena, null, '', { paper: 'blossom', elements });
  await payOrder(lena, { kind: 'physical', letterId: draft.id, address: ADDRESS });
  const page = await openApp(lena, `/compose?draftId=${draft.id}`, DARK);
  await getButton(page, /^Printed copy · /).click();
  await captureScreen(page, 'goods/print-paid-dark');
  await getButton(page, 'Preview the print').click();
  await captureScreen(page, 'goods/print-notices-dark');
});

test('Orders', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const draft = await createDraft(lena, null, TEXT);
  await payOrder(lena, { kind: 'physical', letterId: draft.id, address: ADDRESS }, 'failed');
  const page = await openApp(lena, '/orders');
  await captureScreen(page, 'goods/orders');
  for (const [name, title] of Object.entries({ shipped: /On its way/, declined: /declined/, refunded: /Beeswax/ })) {
    await getButton(page, title).click();
    await captureScreen(page, `goods/order-${name}`);
    await getButton(page, 'Back').click();
  }
  await getButton(page, /Jasmine tea/).click();
  await getButton(page, 'Open the letter').click();
  await captureScreen(page, 'goods/letter-with-gift-sent');

  const smallPage = await openApp(lena, '/orders', { ...DARK, ...CHINESE, ...SMALL_PHONE });
  await captureScreen(smallPage, 'goods/orders-dark-chinese-small');
  await getButton(smallPage, /运送中/).click();
  await captureScreen(smallPage, 'goods/order-dark-chinese-small');
  await captureScreen(await openApp(await createUser('Ada'), '/orders'), 'goods/orders-empty');
});

test('A received gift', async ({ openApp }) => {
  const lena = await getSampleLogin('Lena');
  const { items } = await callApi(lena, 'GET', '/mailbox?filter=received&limit=100');
  const letter = items.find(({ attachmentKinds }) => attachmentKinds.includes('gift'));
  const page = await openApp(lena, `/letters/${letter.id}`, DARK);
  await expect(getText(page, 'Wool socks')).toBeVisible();
  await captureScreen(page, 'goods/letter-with-gift-dark');
});
