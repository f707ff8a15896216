import AsyncStorage from '@react-native-async-storage/async-storage';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { subDays } from 'date-fns/subDays';

import type { Client } from '@/api/generated/client';
import { STEP_SYNC_DAYS } from '@/api/generated/limits';
import { deleteStepDays, replaceStepDays } from '@/api/generated/sdk.gen';
import type { DailySteps } from '@/api/generated/types.gen';
import { getAccountStorageKey } from '@/features/session/accountStorage';
import { toCalendarDate } from '@/lib/calendarDate';
import type { StepStore } from '@/services/steps/stepStore';

export type StepAccessProblem = 'notRequested' | 'denied' | 'notInstalled' | 'unsupported';

export interface GrantedStepReading {
  status: 'granted';
  /** Oldest first. The last day is today. */
  days: DailySteps[];
  readAt: Date;
}

export type StepReading = GrantedStepReading | { status: StepAccessProblem };

// The system permission belongs to the phone, so it would also cover the next person who signs in.
const getConsentKey = (userId: string) => getAccountStorageKey(userId, 'stepConsent');

export async function requestStepAccess(stepStore: StepStore, userId: string): Promise<void> {
  await stepStore.requestAccess();
  await AsyncStorage.setItem(getConsentKey(userId), 'given');
}

export async function readSteps(stepStore: StepStore, userId: string, now: Date): Promise<StepReading> {
  const availability = await stepStore.getAvailability();
  if (availability !== 'available') return { status: availability };
  if (!(await AsyncStorage.getItem(getConsentKey(userId)))) return { status: 'notRequested' };

  const dayStarts = eachDayOfInterval({ start: subDays(now, STEP_SYNC_DAYS - 1), end: now });
  const stepCounts = await stepStore.readDailySteps(dayStarts);
  if (!stepCounts) return { status: 'denied' };
  const days = dayStarts.map((dayStart, index) => ({
    date: toCalendarDate(dayStart),
    stepCount: stepCounts[index] ?? 0,
  }));
  return { status: 'granted', days, readAt: now };
}

export function getTodayStepCount(reading: GrantedStepReading): number {
  return reading.days.at(-1)?.stepCount ?? 0;
}

/** Sends `reading` to the server. A phone that was never asked leaves the counts from other phones alone. */
export async function uploadStepReading(reading: StepReading, client?: Client): Promise<void> {
  if (reading.status === 'granted') {
    const body = { days: reading.days, utcOffsetMinutes: -reading.readAt.getTimezoneOffset() };
    await replaceStepDays({ client, body });
  } else if (reading.status === 'denied') {
    await deleteStepDays({ client });
  }
}
