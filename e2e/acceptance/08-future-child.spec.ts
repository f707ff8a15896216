import { expect, getButton, getText, test } from '../support/fixtures';
import { callApi, createUser } from '../support/server';
import { getServerDate } from '../support/serverTime';

test('a due date 12 months ahead is rejected, and a nearer one starts the countdown', async ({ openApp }) => {
  const lena = await createUser('Lena');
  const page = await openApp(lena, '/intimate-accounts');
  await getButton(page, 'Start an account').click();
  await page.getByLabel('Their name').fill('Little Bean');
  await page.getByRole('radio', { name: /^Future child/ }).click();
  await page.getByRole('switch', { name: 'Count down to a due date' }).click();

  await page.getByLabel('Due date', { exact: true }).fill(await getServerDate(365));
  await getButton(page, 'Create account').click();

  await expect(getText(page, 'Pick a due date within the next 10 months.')).toBeVisible();
  expect((await callApi(lena, 'GET', '/intimate-accounts')).items).toEqual([]);

  await page.getByLabel('Due date', { exact: true }).fill(await getServerDate(128));
  await getButton(page, 'Create account').click();

  await expect(getText(page, 'Add a second way to sign in?')).toBeVisible();
  await getButton(page, 'Not now').click();
  await expect(getText(page, /^128$/)).toBeVisible();
});
