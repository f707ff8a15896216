import * as SecureStore from 'expo-secure-store';

import type { Session } from '@/lib/session';

export interface TokenStorage {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  deleteSession(): Promise<void>;
}

const SESSION_KEY = 'waxwing.session';
// Background tasks read the token while the phone is locked. A backup never carries it to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async loadSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return json ? JSON.parse(json) : null;
  },
  saveSession: (session) => SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
