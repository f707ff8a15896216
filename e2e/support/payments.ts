import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getButton } from './fixtures';
import { callApi, createDraft, type Login } from './server';

/** Presses Pay on the Payment screen, and returns the gateway's page. */
export async function openCheckout(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await getButton(page, /^Pay ¥/).click();
  return popup;
}

export async function completeCheckout(page: Page, choice: 'Pay' | 'Decline') {
  const checkout = await openCheckout(page);
  const closed = checkout.waitForEvent('close');
  await getButton(checkout, new RegExp(`^${choice}`)).click({ noWaitAfter: true });
  await closed;
}

export function createOrder(login: Login, item: unknown) {
  return callApi(login, 'POST', '/orders', { id: randomUUID(), item });
}

/** Creates an order and submits the gateway's form for it, without a browser. */
export async function payOrder(login: Login, item: unknown, outcome = 'succeeded') {
  const order = await createOrder(login, item);
  const { checkoutUrl } = await callApi(login, 'POST', `/orders/${order.id}/checkout`);
  await fetch(checkoutUrl, { method: 'POST', body: new URLSearchParams({ outcome }) });
  return order;
}

export function createEnvelopeItem(letterId: string, amountCents = 520) {
  return { kind: 'envelope', letterId, amountCents, greeting: 'For dumplings' };
}

/** Delivers a letter with a red envelope, and returns the envelope's order. */
export async function sendEnvelope(sender: Login, recipient: Login, amountCents = 520) {
  const draft = await createDraft(sender, recipient, 'Happy New Year!\nBuy yourself something warm.');
  const order = await payOrder(sender, createEnvelopeItem(draft.id, amountCents));
  await callApi(sender, 'POST', `/letters/${draft.id}/send`, { revision: draft.revision });
  return order;
}
