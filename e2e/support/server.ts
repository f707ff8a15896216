import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';

export interface Login {
  token: string;
  userId: string;
  publicId: string;
  nickname: string;
}

/** Calls the real server, to arrange a test's starting state or to read a stand-in. */
export async function callApi(login: Login | null, method: string, path: string, body?: unknown) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(login && { Authorization: `Bearer ${login.token}` }) },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

export async function resetServer({ hasSampleData = false } = {}) {
  await callApi(null, 'POST', '/dev/reset', { hasSampleData });
}

export function createUser(nickname: string, role = 'user'): Promise<Login> {
  return callApi(null, 'POST', '/dev/users', { nickname, role });
}

export function getSampleLogin(nickname: string): Promise<Login> {
  return callApi(null, 'POST', '/dev/logins', { nickname });
}

export async function createFriendship(first: Login, second: Login) {
  await callApi(first, 'POST', '/friend-requests', { publicId: second.publicId });
  await callApi(second, 'POST', `/friend-requests/${first.userId}/accept`);
}

export async function createFriends(firstNickname = 'Lena', secondNickname = 'Mei') {
  const [first, second] = [await createUser(firstNickname), await createUser(secondNickname)];
  await createFriendship(first, second);
  return [first, second];
}

/** Advances the server's clock and runs its worker once. An open page follows within two seconds. */
export async function advanceClock({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
  await callApi(null, 'POST', '/dev/clock/advance', { seconds: ((days * 24 + hours) * 60 + minutes) * 60 + seconds });
}

export async function getLatestCode(): Promise<string> {
  const messages = await callApi(null, 'GET', '/dev/inbox');
  return messages.at(-1).body.match(/\d{6}/)[0];
}

export function createTextElement(text: string) {
  const blocks = text.split('\n').map((line) => ({ type: 'paragraph', spans: [{ text: line, marks: [] }] }));
  return { id: randomUUID(), kind: 'text', richText: { version: 1, blocks } };
}

/** Saves a draft to `recipient`. `overrides` replaces fields of the draft's content. */
export function createDraft(sender: Login, recipient: Login | null, text: string, overrides = {}) {
  const content = {
    recipient: recipient && { kind: 'friend', id: recipient.userId, name: recipient.nickname },
    trigger: 'none',
    paper: 'cream',
    stamp: 'sunset',
    sendAt: null,
    elements: [createTextElement(text)],
    ...overrides,
  };
  return callApi(sender, 'PUT', `/drafts/${randomUUID()}`, { baseRevision: 0, content });
}

/** Sends a letter and returns its id. */
export async function sendLetter(
  sender: Login,
  recipient: Login | null,
  text: string,
  overrides = {},
): Promise<string> {
  const draft = await createDraft(sender, recipient, text, overrides);
  await callApi(sender, 'POST', `/letters/${draft.id}/send`, { revision: draft.revision });
  return draft.id;
}
