import { renderHook, waitFor } from '@testing-library/react-native';

import { createDay } from '@test/dayFactories';
import { createPage } from '@test/factories';
import { installFakeApi } from '@test/fakeApi';
import { createTestContext } from '@test/renderWithProviders';

import { useReminders } from './useReminders';

async function renderReminders(pages) {
  installFakeApi({ 'GET /important-days': () => pages.shift() });
  const notifications = { getPermission: async () => 'granted', scheduleReminders: jest.fn() };
  const { unmount } = renderHook(useReminders, createTestContext({ notifications }));
  await waitFor(() => expect(notifications.scheduleReminders).toHaveBeenCalled());
  return { unmount, getReminders: () => notifications.scheduleReminders.mock.lastCall[0] };
}

it('schedules the days of every page', async () => {
  const { getReminders } = await renderReminders([
    { items: [createDay({ id: 'first', repeat: 'none' })], nextCursor: 'cursor' },
    createPage([createDay({ id: 'second', repeat: 'none' })]),
  ]);

  expect(getReminders().map(({ id }) => id)).toEqual(['first/2027-01-11', 'second/2027-01-11']);
});

it('cancels the reminders when the session ends', async () => {
  const { getReminders, unmount } = await renderReminders([createPage([createDay()])]);

  unmount();

  expect(getReminders()).toEqual([]);
});
