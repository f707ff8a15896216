import { BackgroundTaskResult } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { expoBackgroundTasks } from './backgroundTasks';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({}));

function runDefinedTask(runTask) {
  expoBackgroundTasks.defineTask('task', runTask);
  return TaskManager.defineTask.mock.calls[0][1]();
}

it('reports a completed task as a success', async () => {
  expect(await runDefinedTask(async () => {})).toBe(BackgroundTaskResult.Success);
});

it('reports a rejected task as failed', async () => {
  expect(await runDefinedTask(() => Promise.reject(new Error('offline')))).toBe(BackgroundTaskResult.Failed);
});
