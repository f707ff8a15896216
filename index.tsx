import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { defineStepSyncTask } from '@/features/steps/stepSyncTask';
import { startCrashReporting } from '@/services/crashReporting';
import { deviceAdapters } from '@/services/deviceAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
defineStepSyncTask(deviceAdapters);
registerRootComponent(createApp(apiUrl, deviceAdapters));
