import './preview.css';

import { registerRootComponent } from 'expo';

import { createApp } from '@/App';
import { defineStepSyncTask } from '@/features/steps/stepSyncTask';

import { browserAdapters } from './adapters/browserAdapters';
import { followServerClock } from './adapters/serverClock';
import { apiUrl } from './apiUrl';

defineStepSyncTask(browserAdapters);
void followServerClock().then(() => registerRootComponent(createApp(apiUrl, browserAdapters)));
