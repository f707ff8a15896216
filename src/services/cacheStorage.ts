import { File, Paths } from 'expo-file-system';

/** Storage for the offline copy of server data, which can exceed the 2 MB that Android allows an AsyncStorage value. */
export interface CacheStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const getFile = (key: string) => new File(Paths.document, `${key}.json`);

export const fileCacheStorage: CacheStorage = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    getFile(key).write(value);
  },
  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
