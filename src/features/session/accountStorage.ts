import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the AsyncStorage key for data of `userId`. Sign-out deletes every such key. */
export function getAccountStorageKey(userId: string, name: string): string {
  return `account/${userId}/${name}`;
}

export async function listAccountStorageKeys(userId: string, namePrefix = ''): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getAccountStorageKey(userId, namePrefix)));
}

export async function clearAccountStorage(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listAccountStorageKeys(userId));
}
