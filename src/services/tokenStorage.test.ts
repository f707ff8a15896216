import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

const session = { token: 'token', userId: 'user' };

beforeEach(() => secureTokenStorage.saveSession(session));

it('loads the saved session', async () => {
  expect(await secureTokenStorage.loadSession()).toEqual(session);
});

it('loads nothing after deletion', async () => {
  await secureTokenStorage.deleteSession();

  expect(await secureTokenStorage.loadSession()).toBeNull();
});

it('keeps the token readable for background tasks on a locked phone', () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'afterFirstUnlock' });
});
