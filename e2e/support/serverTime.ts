import { millisecondsInDay } from 'date-fns/constants';

import { callApi } from './server';

export async function getServerTime(): Promise<Date> {
  return new Date((await callApi(null, 'GET', '/dev/clock')).now);
}

/** Returns the UTC calendar date `dayCount` days after the server's today. */
export async function getServerDate(dayCount: number): Promise<string> {
  return new Date((await getServerTime()).getTime() + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}
