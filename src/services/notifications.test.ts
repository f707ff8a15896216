import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';

import { expoNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const createTap = (path) => ({ notification: { date: 1, request: { identifier: path, content: { data: { path } } } } });
const createReminder = (id) => ({ id, title: '', body: '', fireAt: new Date(), path: '/compose' });

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the status %j to %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await expoNotificationService.getPermission()).toBe(expectedPermission);
});

it('keeps only the later of two overlapping reminder lists', async () => {
  const scheduledIds = new Set();
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledIds.clear());
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => scheduledIds.add(identifier));

  await Promise.all([
    expoNotificationService.scheduleReminders(['a', 'b', 'c'].map(createReminder)),
    expoNotificationService.scheduleReminders([createReminder('d')]),
  ]);

  expect([...scheduledIds]).toEqual(['d']);
});

it('reports the launching tap once, and not at the next launch', async () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(createTap('/compose'));
  expoNotificationService.subscribeToTaps(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());

  expoNotificationService.subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createTap('/friends'));

  await waitFor(() => expect(listener.mock.calls).toEqual([['/compose'], ['/friends']]));
});
