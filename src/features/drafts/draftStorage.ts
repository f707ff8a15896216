import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Drawing } from '@/api/generated/types.gen';
import { getAccountStorageKey, listAccountStorageKeys } from '@/features/session/accountStorage';
import { createKeyedQueue } from '@/lib/keyedQueue';

import type { LocalDraft } from './localDraft';

const KEY_PREFIX = 'drafts/';
// Android cannot read a value over 2 MB, so the strokes of each handwriting element have a key of their own.
const DRAWING_INFIX = '/drawings/';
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

/** Stores `draft` at `key`, or deletes it if null. A drawing never changes, so it is written once, before its draft. */
async function writeDraft(key: string, draft: LocalDraft | null): Promise<void> {
  const drawingsByKey = new Map<string, Drawing>();
  const json = JSON.stringify({ formatVersion: FORMAT_VERSION, draft }, (_name, value) => {
    if (value?.kind !== 'handwriting') return value;
    drawingsByKey.set(key + DRAWING_INFIX + value.id, value.drawing);
    return { ...value, drawing: undefined };
  });
  const storedKeys = await listDrawingKeys(key);

  for (const [drawingKey, drawing] of drawingsByKey) {
    if (!storedKeys.includes(drawingKey)) await AsyncStorage.setItem(drawingKey, JSON.stringify(drawing));
  }
  await (draft ? AsyncStorage.setItem(key, json) : AsyncStorage.removeItem(key));
  for (const storedKey of storedKeys) {
    if (!drawingsByKey.has(storedKey)) await AsyncStorage.removeItem(storedKey);
  }
}

async function listDrawingKeys(draftKey: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(draftKey + DRAWING_INFIX));
}

async function writePendingDrafts(): Promise<void> {
  const writes = [...pendingWrites];
  // Deletions come last, so that a draft that moves to a new id is always stored under at least one key.
  for (const [key, draft] of writes) {
    if (draft) await writeDraft(key, draft);
  }
  for (const [key, draft] of writes) {
    if (!draft) await writeDraft(key, null);
    if (pendingWrites.get(key) === draft) pendingWrites.delete(key);
  }
}

/** Writes the staged drafts. Edits made during a write share the next one, and a failed write stays staged. */
export function flushDraftWrites(): Promise<void> {
  return enqueueTask(KEY_PREFIX, writePendingDrafts);
}

async function readDraft(key: string): Promise<LocalDraft | undefined> {
  const drawingsByKey = new Map<string, Drawing>();
  for (const drawingKey of await listDrawingKeys(key)) {
    drawingsByKey.set(drawingKey, JSON.parse((await AsyncStorage.getItem(drawingKey)) ?? 'null'));
  }
  const stored: StoredDraft | null = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null', (_name, value) =>
    value?.kind === 'handwriting' ? { ...value, drawing: drawingsByKey.get(key + DRAWING_INFIX + value.id) } : value,
  );
  return stored?.formatVersion === FORMAT_VERSION ? stored.draft : undefined;
}

/** Returns the stored drafts of `userId`. An unreadable draft is skipped and left in storage. */
export async function readDrafts(userId: string): Promise<LocalDraft[]> {
  const keys = (await listAccountStorageKeys(userId, KEY_PREFIX)).filter((key) => !key.includes(DRAWING_INFIX));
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
