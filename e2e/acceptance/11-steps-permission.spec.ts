import { expect, getButton, getText, test } from '../support/fixtures';
import { callApi, createFriends, type Login } from '../support/server';
import { answerStepPrompt } from '../support/steps';

async function listRankedNicknames(viewer: Login) {
  const { items } = await callApi(viewer, 'GET', '/steps/ranking');
  return items.map((entry) => entry.user.nickname);
}

test('with permission denied, Steps asks for access and the user has no ranking entry', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const page = await openApp(lena, '/steps');
  await answerStepPrompt(page, 'Don’t allow');
  await expect(getButton(page, 'Open Settings')).toBeVisible();

  await page.reload();

  await expect(getText(page, 'Allow step access in Settings')).toBeVisible();
  expect(await listRankedNicknames(mei)).toEqual([]);
});

test('revoking permission removes the user from the ranking of a friend', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const page = await openApp(lena, '/steps');
  await answerStepPrompt(page, 'Allow');
  await expect(page.getByLabel('Rank 1, You, 7,639 steps')).toBeVisible();
  expect(await listRankedNicknames(mei)).toEqual(['Lena']);

  await getButton(page, 'Sharing on').click();
  await getButton(page, /Step access/).click();
  await getButton(page, 'Don’t allow').click();

  await expect(getText(page, 'Allow step access in Settings')).toBeVisible();
  await expect(getText(page, 'Nobody has shared steps today')).toBeVisible();
  expect(await listRankedNicknames(mei)).toEqual([]);
});
