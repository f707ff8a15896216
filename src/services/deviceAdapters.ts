import { fileCacheStorage } from './cacheStorage';
import { systemClock } from './clock';
import { netInfoConnectivity } from './connectivity';
import type { DeviceAdapters } from './DeviceAdaptersContext';
import { secureTokenStorage } from './tokenStorage';

export const deviceAdapters: DeviceAdapters = {
  cacheStorage: fileCacheStorage,
  clock: systemClock,
  connectivity: netInfoConnectivity,
  tokenStorage: secureTokenStorage,
};
