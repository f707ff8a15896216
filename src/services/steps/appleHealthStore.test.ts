import { AppState, NativeModules } from 'react-native';

// As on the New Architecture, the methods are not own properties of the module.
const healthKit = { isAvailable: jest.fn(), initHealthKit: jest.fn(), getDailyStepCountSamples: jest.fn() };
NativeModules.AppleHealthKit = Object.create(healthKit);
const { appleHealthStore } = require('./appleHealthStore');

const SATURDAY = new Date(2027, 0, 9);
const SUNDAY = new Date(2027, 0, 10);

function setPeriods(periods) {
  healthKit.getDailyStepCountSamples.mockImplementation((_options, callback) => callback(null, periods));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it('asks to read steps and nothing else', async () => {
  healthKit.initHealthKit.mockImplementation((_options, callback) => callback(null, true));

  await appleHealthStore.requestAccess();

  expect(healthKit.initHealthKit.mock.calls[0][0]).toEqual({ permissions: { read: ['StepCount'], write: [] } });
});

it('returns the aggregate of phone and watch on every read', async () => {
  const metadata = [
    { sourceName: 'iPhone', quantity: 5766 },
    { sourceName: 'Apple Watch', quantity: 7639 },
  ];
  setPeriods([{ startDate: '2027-01-10T09:00:00.000', value: 7639, metadata }]);

  await appleHealthStore.readDailySteps([SUNDAY]);

  expect(await appleHealthStore.readDailySteps([SUNDAY])).toEqual([7639]);
});

it('adds fractional periods into whole local days', async () => {
  setPeriods([
    { startDate: '2027-01-10T23:00:00.000', value: 10.4 },
    { startDate: '2027-01-10T00:00:00.000', value: 20.4 },
  ]);

  expect(await appleHealthStore.readDailySteps([SATURDAY, SUNDAY])).toEqual([0, 31]);
});

it('excludes manual entries', async () => {
  setPeriods([]);

  await appleHealthStore.readDailySteps([SUNDAY]);

  expect(healthKit.getDailyStepCountSamples.mock.calls[0][0].includeManuallyAdded).toBe(false);
});

it('treats no readable data as denied', async () => {
  setPeriods([]);

  expect(await appleHealthStore.readDailySteps([SUNDAY])).toBeNull();
});

it('does not treat a locked phone as denied', async () => {
  AppState.currentState = 'background';
  setPeriods([]);

  await expect(appleHealthStore.readDailySteps([SUNDAY])).rejects.toThrow('background');
});

it('reports a device without HealthKit as unsupported', async () => {
  healthKit.isAvailable.mockImplementation((callback) => callback(null, false));

  expect(await appleHealthStore.getAvailability()).toBe('unsupported');
});
