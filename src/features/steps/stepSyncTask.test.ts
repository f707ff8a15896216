import { installFakeApi } from '@test/fakeApi';
import { createFakeStepStore } from '@test/fakeStepStore';
import { TEST_NOW, TEST_SESSION } from '@test/renderWithProviders';

import { requestStepAccess } from './stepReading';
import { defineStepSyncTask, STEP_SYNC_TASK } from './stepSyncTask';

const backgroundTasks = { defineTask: jest.fn(), unregisterTask: jest.fn() };

async function runTask(stepStore, session = TEST_SESSION) {
  const requests = installFakeApi({ 'PUT /steps': null, 'DELETE /steps': null });
  const tokenStorage = { loadSession: async () => session };
  defineStepSyncTask({ backgroundTasks, stepStore, tokenStorage, clock: { now: () => TEST_NOW } });
  await backgroundTasks.defineTask.mock.calls[0][1]();
  return requests;
}

it('uploads the last seven local days with no screen mounted', async () => {
  await requestStepAccess(createFakeStepStore(), TEST_SESSION.userId);

  const [{ body }] = await runTask(createFakeStepStore());

  expect(body.days).toHaveLength(7);
  expect(body.days[0].date).toBe('2027-01-04');
  expect(body.days[6]).toEqual({ date: '2027-01-10', stepCount: 7639 });
});

it('deletes the uploaded days after access is revoked', async () => {
  await requestStepAccess(createFakeStepStore(), TEST_SESSION.userId);

  const requests = await runTask(createFakeStepStore({ readDailySteps: async () => null }));

  expect(requests.map(({ route }) => route)).toEqual(['DELETE /steps']);
});

it('uploads nothing on the consent of another account', async () => {
  await requestStepAccess(createFakeStepStore(), 'previous-user');

  expect(await runTask(createFakeStepStore())).toEqual([]);
});

it('unregisters itself after sign-out', async () => {
  await runTask(createFakeStepStore(), null);

  expect(backgroundTasks.unregisterTask).toHaveBeenCalledWith(STEP_SYNC_TASK);
});
