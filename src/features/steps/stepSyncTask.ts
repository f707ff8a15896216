import { createClient } from '@/api/generated/client';
import { client } from '@/api/generated/client.gen';
import type { DeviceAdapters } from '@/services/DeviceAdaptersContext';

import { readSteps, uploadStepReading } from './stepReading';

export const STEP_SYNC_TASK = 'step-sync';
export const STEP_SYNC_INTERVAL_MINUTES = 60;

/** Defines the hourly sync. It uses neither React nor the store, since the system can run it with no screen mounted. */
export function defineStepSyncTask({ backgroundTasks, clock, stepStore, tokenStorage }: DeviceAdapters): void {
  backgroundTasks.defineTask(STEP_SYNC_TASK, async () => {
    const session = await tokenStorage.loadSession();
    if (!session) return backgroundTasks.unregisterTask(STEP_SYNC_TASK);

    const reading = await readSteps(stepStore, session.userId, clock.now());
    // The shared client takes its token from the store, which may not have restored the session yet.
    await uploadStepReading(reading, createClient({ ...client.getConfig(), auth: session.token }));
  });
}
