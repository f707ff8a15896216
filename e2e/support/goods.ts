import type { Page } from '@playwright/test';

import { getButton } from './fixtures';
import { callApi } from './server';

export const ADDRESS = {
  name: 'Mei Lin',
  line1: '12 Plum Tree Lane',
  line2: '',
  city: 'Bristol',
  region: '',
  postcode: 'BS1 4ST',
  country: 'GB',
  phone: '',
};

export async function fillAddress(page: Page) {
  await getButton(page, /^Country/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('united k');
  await getButton(page, 'United Kingdom').click();
  await page.getByLabel('Full name').fill(ADDRESS.name);
  await page.getByLabel('Street address').fill(ADDRESS.line1);
  await page.getByLabel('Town or city').fill(ADDRESS.city);
  await page.getByLabel('Postcode').fill(ADDRESS.postcode.toLowerCase());
}

/** Returns what the fulfilment stand-in has received for an order, if anything. */
export async function findShipment(orderId: string) {
  const shipments = await callApi(null, 'GET', '/dev/shipments');
  return shipments.find((shipment) => shipment.orderId === orderId);
}

export async function moveShipment(orderId: string, outcome: 'shipped' | 'delivered' | 'failed') {
  await callApi(null, 'POST', `/dev/shipments/${orderId}/${outcome}`);
}
