import './preview.css';

import { registerRootComponent } from 'expo';

import { createApp } from '@/App';

import { browserAdapters } from './adapters/browserAdapters';
import { followServerClock } from './adapters/serverClock';
import { apiUrl } from './apiUrl';

void followServerClock().then(() => registerRootComponent(createApp(apiUrl, browserAdapters)));
