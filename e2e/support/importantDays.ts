import { randomUUID } from 'node:crypto';

import { callApi, type Login } from './server';
import { getServerDate } from './serverTime';

export async function createImportantDay(login: Login, overrides = {}) {
  const day = { title: 'Birthday', date: await getServerDate(1), isLunar: false, repeat: 'yearly', leadDays: 1 };
  await callApi(login, 'PUT', `/important-days/${randomUUID()}`, { ...day, recipient: null, ...overrides });
}
