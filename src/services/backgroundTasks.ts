import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

export interface BackgroundTasks {
  /** Call at module scope: the system can start the app for a task without mounting any component. */
  defineTask(name: string, runTask: () => Promise<void>): void;
  /** The system treats `intervalMinutes` as a minimum. Registering a task again changes nothing. */
  registerTask(name: string, intervalMinutes: number): Promise<void>;
  unregisterTask(name: string): Promise<void>;
}

export const expoBackgroundTasks: BackgroundTasks = {
  defineTask(name, runTask) {
    TaskManager.defineTask(name, () =>
      runTask().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },
  registerTask: (name, intervalMinutes) => BackgroundTask.registerTaskAsync(name, { minimumInterval: intervalMinutes }),
  unregisterTask: (name) => BackgroundTask.unregisterTaskAsync(name),
};
