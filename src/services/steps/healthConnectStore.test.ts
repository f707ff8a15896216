import { AppState, Linking } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { healthConnectStore } from './healthConnectStore';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
}));

const { RECORDING_METHOD_AUTOMATICALLY_RECORDED, RECORDING_METHOD_MANUAL_ENTRY } = HealthConnect.RecordingMethod;
const SUNDAY = new Date(2027, 0, 10);

const createRecord = (dataOrigin, count, recordingMethod = RECORDING_METHOD_AUTOMATICALLY_RECORDED) => ({
  count,
  metadata: { dataOrigin, recordingMethod },
});
const MEASURED_RECORDS = [createRecord('phone', 5766), createRecord('watch', 7639)];
const MANUAL_RECORD = createRecord('phone', 1000, RECORDING_METHOD_MANUAL_ENTRY);

function setStoreContents(aggregateCount, records) {
  HealthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: aggregateCount });
  HealthConnect.readRecords.mockResolvedValue({ records });
}

beforeEach(() => {
  AppState.currentState = 'active';
  HealthConnect.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Steps' }]);
});

it('returns the aggregate of phone and watch on every read', async () => {
  setStoreContents(7639, MEASURED_RECORDS);

  await healthConnectStore.readDailySteps([SUNDAY]);

  expect(await healthConnectStore.readDailySteps([SUNDAY])).toEqual([7639]);
});

it('subtracts a manual entry on a later page', async () => {
  setStoreContents(9000, [MANUAL_RECORD]);
  HealthConnect.readRecords.mockResolvedValueOnce({ records: MEASURED_RECORDS, pageToken: 'next' });

  expect(await healthConnectStore.readDailySteps([SUNDAY])).toEqual([8000]);
});

it('keeps measured steps that a manual entry overlaps', async () => {
  setStoreContents(8000, [...MEASURED_RECORDS, MANUAL_RECORD]);

  expect(await healthConnectStore.readDailySteps([SUNDAY])).toEqual([7639]);
});

it('reports a missing permission as denied', async () => {
  HealthConnect.getGrantedPermissions.mockResolvedValue([]);

  expect(await healthConnectStore.readDailySteps([SUNDAY])).toBeNull();
});

it('refuses a background read without the background permission', async () => {
  AppState.currentState = 'background';

  await expect(healthConnectStore.readDailySteps([SUNDAY])).rejects.toThrow('READ_HEALTH_DATA_IN_BACKGROUND');
});

it.each([
  ['SDK_AVAILABLE', 'available'],
  ['SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED', 'notInstalled'],
  ['SDK_UNAVAILABLE', 'unsupported'],
])('maps %s to %s', async (status, expectedAvailability) => {
  HealthConnect.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus[status]);

  expect(await healthConnectStore.getAvailability()).toBe(expectedAvailability);
});

it('opens the Play Store when Health Connect is missing or outdated', async () => {
  HealthConnect.getSdkStatus.mockResolvedValue(
    HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
  );

  await healthConnectStore.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('com.google.android.apps.healthdata'));
});
