import type { DeviceAdapters } from '@/services/DeviceAdaptersContext';

import { browserConnectivity } from './browserConnectivity';
import { indexedDbCacheStorage } from './indexedDbCacheStorage';
import { serverClock } from './serverClock';
import { tabTokenStorage } from './tabTokenStorage';

export const browserAdapters: DeviceAdapters = {
  cacheStorage: indexedDbCacheStorage,
  clock: serverClock,
  connectivity: browserConnectivity,
  tokenStorage: tabTokenStorage,
};
