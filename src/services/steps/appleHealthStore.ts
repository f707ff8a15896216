import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { AppState, Linking, NativeModules } from 'react-native';
import HealthKitLibrary, { type AppleHealthKit, type HealthValue } from 'react-native-health';

import { sumBy } from '@/lib/numbers';

import type { StepStore } from './stepStore';

// The library copies the native module with Object.assign, which loses its methods on the New Architecture.
const healthKit: AppleHealthKit = NativeModules.AppleHealthKit;

// A 1,440-minute period would drift from midnight when the clocks change.
const PERIOD_MINUTES = 60;

function callHealthKit<Result>(
  startCall: (callback: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    startCall((error, result) =>
      error ? reject(new Error('HealthKit call failed', { cause: error })) : resolve(result),
    ),
  );
}

export const appleHealthStore: StepStore = {
  name: 'appleHealth',

  async getAvailability() {
    return (await callHealthKit<boolean>((callback) => healthKit.isAvailable(callback))) ? 'available' : 'unsupported';
  },

  async requestAccess() {
    const permissions = { read: [HealthKitLibrary.Constants.Permissions.StepCount], write: [] };
    await callHealthKit((callback) => healthKit.initHealthKit({ permissions }, callback));
  },

  async readDailySteps(dayStarts) {
    const options = {
      startDate: min(dayStarts).toISOString(),
      endDate: endOfDay(max(dayStarts)).toISOString(),
      period: PERIOD_MINUTES,
      includeManuallyAdded: false,
    };
    // getStepCount is unusable here: it recognises a day without steps by an English error message.
    const periods = await callHealthKit<HealthValue[]>((callback) =>
      healthKit.getDailyStepCountSamples(options, callback),
    );
    if (periods.length === 0) {
      // iOS reports denial as no data. The library reports a locked phone in the same way.
      if (AppState.currentState === 'background') throw new Error('HealthKit returned no data in the background');
      return null;
    }
    return dayStarts.map((dayStart) => {
      const dayPeriods = periods.filter(({ startDate }) => isSameDay(parseISO(startDate), dayStart));
      return Math.round(sumBy(dayPeriods, (period) => period.value));
    });
  },

  openSettings: () => Linking.openSettings(),
};
