import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';

import { useStepReading, useUploadStepReading } from './queries';
import { STEP_SYNC_INTERVAL_MINUTES, STEP_SYNC_TASK } from './stepSyncTask';

/** Uploads each new reading, and registers the background task once access is granted. */
export function useStepSync(): void {
  const { backgroundTasks } = useDeviceAdapters();
  const isOnline = useIsOnline();
  const { data: reading } = useStepReading();
  const { mutate: uploadReading } = useUploadStepReading();
  const isGranted = reading?.status === 'granted';

  useEffect(() => {
    if (isOnline && (reading?.status === 'granted' || reading?.status === 'denied')) uploadReading(reading);
  }, [isOnline, reading, uploadReading]);

  useEffect(() => {
    if (isGranted) void backgroundTasks.registerTask(STEP_SYNC_TASK, STEP_SYNC_INTERVAL_MINUTES);
  }, [backgroundTasks, isGranted]);
}
