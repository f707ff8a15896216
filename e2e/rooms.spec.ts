import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, getButton, getText, test } from './support/fixtures';
import { callApi, createFriends } from './support/server';

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

async function createRoom() {
  const [lena, mei] = await createFriends();
  const room = await callApi(lena, 'POST', '/rooms', { name: 'Lunch walk', friendIds: [mei.userId] });
  const postMessage = (text: string) => callApi(lena, 'PUT', `/rooms/${room.id}/messages/${randomUUID()}`, { text });
  return { mei, path: `/rooms/${room.id}`, postMessage };
}

test('two friends chat live in a new room', async ({ openApp }) => {
  const [lena, mei] = await createFriends();
  const [lenaPage, meiPage] = await Promise.all([openApp(lena, '/rooms'), openApp(mei, '/rooms')]);
  await getButton(lenaPage, 'New room').click();
  await lenaPage.getByLabel('Room name').fill('Lunch walk');
  await lenaPage.getByRole('checkbox', { name: 'Mei' }).click();
  await getButton(lenaPage, 'Create room').click();

  await sendMessage(lenaPage, 'Canal at noon?');
  await expect(meiPage.getByLabel('1 unread')).toBeVisible();
  await getButton(meiPage, /^Lunch walk/).click();
  await sendMessage(meiPage, 'See you there');

  await expect(getButton(meiPage, 'Canal at noon?')).toBeVisible();
  await expect(getButton(lenaPage, 'See you there')).toBeVisible();
});

test('after a reconnect, more than a page of missed messages appears once', async ({ openApp }) => {
  const { mei, path, postMessage } = await createRoom();
  await postMessage('Message 0');
  const page = await openApp(mei, path);
  await expect(getButton(page, 'Message 0')).toBeVisible();

  await page.context().setOffline(true);
  for (let index = 1; index <= 55; index++) await postMessage(`Message ${index}`);
  await page.context().setOffline(false);

  await expect(getButton(page, 'Message 55')).toBeVisible();
  await expect(async () => {
    await getButton(page, /^Message \d+$/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(getButton(page, /^Message \d+$/)).toHaveCount(56, { timeout: 500 });
  }).toPass();
});

test('a member who leaves no longer has the room', async ({ openApp }) => {
  const { mei, path } = await createRoom();
  const page = await openApp(mei, path);

  await getButton(page, 'Room details').click();
  await getButton(page, 'Leave room').click();
  await getButton(page, 'Leave').click();

  await expect(getText(page, 'No rooms yet')).toBeVisible();
});
