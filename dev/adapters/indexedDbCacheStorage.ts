import { del, get, set } from 'idb-keyval';

import type { CacheStorage } from '@/services/cacheStorage';

export const indexedDbCacheStorage: CacheStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};
