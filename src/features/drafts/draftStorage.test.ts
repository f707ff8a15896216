import AsyncStorage from '@react-native-async-storage/async-storage';

import { flushDraftWrites, readDrafts, stageDraftWrite } from './draftStorage';

const ANDROID_VALUE_LIMIT_BYTES = 2_000_000;

function createHandwriting(id) {
  const points = Array.from({ length: 30_000 }, (_, index) => [index + 0.5, 100.5, 0.55]);
  return { id, kind: 'handwriting', mediaKey: id, drawing: { width: 360, height: 500, strokes: [{ points }] } };
}

const longDraft = { id: 'draft', content: { elements: ['a', 'b', 'c', 'd'].map(createHandwriting) } };

async function storeDraft(draft) {
  stageDraftWrite('user', 'draft', draft);
  await flushDraftWrites();
}

it('restores a draft with its strokes', async () => {
  await storeDraft(longDraft);

  expect(JSON.stringify(await readDrafts('user'))).toBe(JSON.stringify([longDraft]));
});

it('keeps every value of a long handwritten draft readable on Android', async () => {
  await storeDraft(longDraft);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(longDraft).length).toBeGreaterThan(ANDROID_VALUE_LIMIT_BYTES);
  expect(Math.max(...entries.map(([, value]) => value.length))).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});

it('does not rewrite strokes when the draft changes', async () => {
  await storeDraft(longDraft);
  AsyncStorage.setItem.mockClear();

  await storeDraft({ ...longDraft, editCount: 1 });

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

it('deletes the strokes with their draft', async () => {
  await storeDraft(longDraft);

  await storeDraft(null);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
