import { addDays } from 'date-fns/addDays';
import { AppState, Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  RecordingMethod,
  type RecordResult,
  readRecords,
  type ReadRecordsOptions,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import { sumBy } from '@/lib/numbers';

import type { StepStore, StepStoreAvailability } from './stepStore';

type StepRecord = RecordResult<'Steps'>;
type TimeRange = ReadRecordsOptions['timeRangeFilter'];

const PLAY_STORE_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

async function getAvailability(): Promise<StepStoreAvailability> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_AVAILABLE) return 'available';
  // Health Connect has one status for both a missing and an outdated provider.
  return status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED ? 'notInstalled' : 'unsupported';
}

async function readStepRecords(timeRangeFilter: TimeRange, pageToken?: string): Promise<StepRecord[]> {
  const page = await readRecords('Steps', { timeRangeFilter, ...(pageToken && { pageToken }) });
  return page.pageToken ? [...page.records, ...(await readStepRecords(timeRangeFilter, page.pageToken))] : page.records;
}

const isManualEntry = ({ metadata }: StepRecord) =>
  metadata?.recordingMethod === RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY;

const getSourceKey = ({ metadata }: StepRecord) => `${metadata?.dataOrigin}/${metadata?.device?.type}`;

function calculateLargestSourceTotal(records: StepRecord[]): number {
  const totals = new Map<string, number>();
  for (const record of records) {
    totals.set(getSourceKey(record), (totals.get(getSourceKey(record)) ?? 0) + record.count);
  }
  return Math.max(0, ...totals.values());
}

async function readDayTotal(dayStart: Date): Promise<number> {
  const timeRangeFilter: TimeRange = {
    operator: 'between',
    startTime: dayStart.toISOString(),
    endTime: addDays(dayStart, 1).toISOString(),
  };
  const { COUNT_TOTAL: aggregateCount } = await aggregateRecord({ recordType: 'Steps', timeRangeFilter });
  const records = await readStepRecords(timeRangeFilter);
  const manualCount = sumBy(records.filter(isManualEntry), (record) => record.count);
  if (manualCount === 0) return aggregateCount;

  // The aggregate cannot exclude manual entries. It also drops records that overlap one, so subtraction can overshoot.
  const measuredRecords = records.filter((record) => !isManualEntry(record));
  return Math.max(aggregateCount - manualCount, calculateLargestSourceTotal(measuredRecords));
}

export const healthConnectStore: StepStore = {
  name: 'healthConnect',
  getAvailability,

  async requestAccess() {
    await initialize();
    await requestPermission([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
  },

  async readDailySteps(dayStarts) {
    await initialize();
    const grantedTypes = (await getGrantedPermissions()).map((permission) => permission.recordType);
    if (!grantedTypes.includes('Steps')) return null;
    // Such a read can succeed with this app's own records only, which would replace every day with zero.
    if (AppState.currentState !== 'active' && !grantedTypes.includes('BackgroundAccessPermission')) {
      throw new Error('READ_HEALTH_DATA_IN_BACKGROUND is not granted');
    }
    return Promise.all(dayStarts.map(readDayTotal));
  },

  async openSettings() {
    if ((await getAvailability()) === 'notInstalled') {
      await Linking.openURL(PLAY_STORE_URL);
    } else {
      openHealthConnectSettings();
    }
  },
};
