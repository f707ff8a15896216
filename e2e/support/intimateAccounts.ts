import type { Page } from '@playwright/test';

import { getButton } from './fixtures';
import { callApi, type Login } from './server';

/** Creates an intimate account and returns its path, which is the same in the API and in the app. */
export async function createIntimateAccount(owner: Login, kind: string, name: string, dueDate: string | null = null) {
  const { id } = await callApi(owner, 'POST', '/intimate-accounts', { kind, name, dueDate });
  return `/intimate-accounts/${id}`;
}

export async function createActivationCode(owner: Login, accountPath: string): Promise<string> {
  return (await callApi(owner, 'POST', `${accountPath}/activation-code`)).code;
}

export async function handOverAccount(owner: Login, holder: Login, accountPath: string) {
  const code = await createActivationCode(owner, accountPath);
  await callApi(holder, 'POST', '/intimate-accounts/activations', { code });
}

/** Creates a code on the open account screen, closes its sheet, and returns the code as shown. */
export async function createCodeInApp(page: Page): Promise<string> {
  await getButton(page, 'Activation code').click();
  await getButton(page, 'Create a code').click();
  const code = await page.getByText(/^\w{4}-\w{4}$/).innerText();
  await getButton(page, 'Close').click();
  return code;
}

export async function submitActivationCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Activation code' }).fill(code);
  await getButton(page, 'Activate').click();
}
