import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountStorageKey, listAccountStorageKeys } from '@/features/session/accountStorage';
import { createKeyedQueue } from '@/lib/keyedQueue';

import type { LocalDraft } from './localDraft';

const KEY_PREFIX = 'drafts/';
const FORMAT_VERSION = 1;

interface StoredDraft {
  formatVersion: number;
  draft: LocalDraft;
}

/** The latest unwritten value of each storage key. Null deletes the key. */
const pendingWrites = new Map<string, LocalDraft | null>();
const enqueueTask = createKeyedQueue();

export function stageDraftWrite(userId: string, draftId: string, draft: LocalDraft | null): void {
  pendingWrites.set(getAccountStorageKey(userId, KEY_PREFIX + draftId), draft);
}

async function writePendingDrafts(): Promise<void> {
  const writes = [...pendingWrites];
  // Deletions come last, so that a draft that moves to a new id is always stored under at least one key.
  for (const [key, draft] of writes) {
    if (draft) await AsyncStorage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, draft }));
  }
  for (const [key, draft] of writes) {
    if (!draft) await AsyncStorage.removeItem(key);
    if (pendingWrites.get(key) === draft) pendingWrites.delete(key);
  }
}

/** Writes the staged drafts. Edits made during a write share the next one, and a failed write stays staged. */
export function flushDraftWrites(): Promise<void> {
  return enqueueTask(KEY_PREFIX, writePendingDrafts);
}

async function readDraft(key: string): Promise<LocalDraft | undefined> {
  const stored: StoredDraft | null = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
  return stored?.formatVersion === FORMAT_VERSION ? stored.draft : undefined;
}

/** Returns the stored drafts of `userId`. An unreadable draft is skipped and left in storage. */
export async function readDrafts(userId: string): Promise<LocalDraft[]> {
  const keys = await listAccountStorageKeys(userId, KEY_PREFIX);
  const drafts = await Promise.all(keys.map((key) => readDraft(key).catch(() => undefined)));
  return drafts.filter((draft) => draft !== undefined);
}

export function deleteDrafts(userId: string): Promise<void> {
  return enqueueTask(KEY_PREFIX, async () => {
    for (const key of pendingWrites.keys()) {
      if (key.startsWith(getAccountStorageKey(userId, KEY_PREFIX))) pendingWrites.delete(key);
    }
    for (const key of await listAccountStorageKeys(userId, KEY_PREFIX)) await AsyncStorage.removeItem(key);
  });
}
