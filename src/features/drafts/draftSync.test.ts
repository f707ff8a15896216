import AsyncStorage from '@react-native-async-storage/async-storage';

import { saveLocalMedia } from '@/features/media/mediaThunks';
import { sessionEnded, sessionStarted } from '@/features/session/sessionSlice';
import { ErrorReply } from '@test/fakeApi';
import { installFakeDraftServer } from '@test/fakeDraftServer';
import { createFakeMediaFiles } from '@test/fakeMediaFiles';
import { createTestContext, TEST_SESSION } from '@test/renderWithProviders';

import { restoreDrafts } from './draftPersistence';
import { selectHasUnsyncedDrafts, selectIsStorageFailing, selectListedDrafts } from './draftsSlice';
import { flushDraftWrites } from './draftStorage';
import { addElements, clearLocalDrafts, createDraft, discardDraft, updateDraft } from './draftThunks';
import { createTextElement, getPlainText } from './elements';
import { pullDrafts } from './pullDrafts';
import { pushDrafts, syncDraft } from './pushDrafts';
import { sendDraft } from './sendDraft';

const DRAFT_ID = 'draft-1';

let server, mediaFiles, store;

beforeEach(() => {
  server = installFakeDraftServer();
  mediaFiles = createFakeMediaFiles();
  ({ store } = createTestContext({ mediaFiles }));
  store.dispatch(createDraft(DRAFT_ID));
});

afterEach(flushDraftWrites);

const writeText = (text) => store.dispatch(updateDraft(DRAFT_ID, { elements: [createTextElement(text)] }));
const listLocalTexts = () => selectListedDrafts(store.getState()).map(({ content }) => getPlainText(content.elements));
const listServerTexts = () => [...server.letters.values()].map(({ content }) => getPlainText(content.elements));
const listDraftFiles = () => [...mediaFiles.files.keys()].filter((path) => path.startsWith('drafts/'));
const countUploads = () => server.requests.filter(({ route }) => route === 'POST /media').length;

async function addMedia(elementKind, overrides = {}) {
  const kind = elementKind === 'photo' ? 'image' : elementKind;
  const info = { ...(await store.dispatch(saveLocalMedia('file:///cache/picked', { kind }))), ...overrides };
  await store.dispatch(addElements(DRAFT_ID, [{ id: info.key, kind: elementKind, mediaKey: info.key }], [info], null));
}

async function saveText(text) {
  writeText(text);
  await store.dispatch(syncDraft(DRAFT_ID));
}

function editOnOtherPhone(revision, changes) {
  const letter = server.letters.get(DRAFT_ID);
  server.letters.set(DRAFT_ID, { ...letter, revision, content: { ...letter.content, ...changes } });
}

async function restartApp() {
  await flushDraftWrites();
  ({ store } = createTestContext({ mediaFiles }));
  await store.dispatch(restoreDrafts(TEST_SESSION.userId));
}

describe('storage', () => {
  it('restores an unsynced draft after a restart', async () => {
    writeText('Dear Mei,');

    await restartApp();

    expect(listLocalTexts()).toEqual(['Dear Mei,']);
    expect(selectHasUnsyncedDrafts(store.getState())).toBe(true);
  });

  it('stores nothing for a prefilled draft that was never edited', async () => {
    store.dispatch(createDraft('draft-2', { elements: [createTextElement('Happy birthday!')] }));

    await flushDraftWrites();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('keeps a draft when the token expires', async () => {
    writeText('Dear Mei,');

    store.dispatch(sessionEnded());
    await restartApp();

    expect(listLocalTexts()).toEqual(['Dear Mei,']);
  });

  it('shows none of the drafts to the next user', async () => {
    writeText('Dear Mei,');
    await flushDraftWrites();

    store.dispatch(sessionEnded());
    store.dispatch(sessionStarted({ token: 'other-token', userId: 'other-user' }));
    await store.dispatch(restoreDrafts('other-user'));

    expect(listLocalTexts()).toEqual([]);
  });

  it('restores the other drafts when one is unreadable', async () => {
    writeText('Dear Mei,');
    await AsyncStorage.setItem('account/test-user/drafts/broken', '{"formatVersion":1,');

    await restartApp();

    expect(listLocalTexts()).toEqual(['Dear Mei,']);
  });

  it('reports a failed write', async () => {
    await flushDraftWrites();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    writeText('Dear Mei,');
    await flushDraftWrites();

    expect(selectIsStorageFailing(store.getState())).toBe(true);
  });

  it('deletes drafts and files at sign-out', async () => {
    await addMedia('photo');

    store.dispatch(sessionEnded());
    await store.dispatch(clearLocalDrafts(TEST_SESSION.userId));

    expect([...(await AsyncStorage.getAllKeys()), ...mediaFiles.files.keys()]).toEqual([]);
  });
});

describe('sync', () => {
  it('saves a blank draft on request, so that an order can refer to it', async () => {
    await store.dispatch(syncDraft(DRAFT_ID));

    expect(server.letters.has(DRAFT_ID)).toBe(true);
  });

  it('keeps both texts when revision 1 is edited here and revision 5 exists elsewhere', async () => {
    await saveText('First version');
    writeText('From phone 1');
    editOnOtherPhone(5, { elements: [createTextElement('From phone 2')] });

    await store.dispatch(pushDrafts());
    await store.dispatch(pushDrafts());
    await store.dispatch(pullDrafts());

    expect(listServerTexts().sort()).toEqual(['From phone 1', 'From phone 2']);
    expect(listLocalTexts().sort()).toEqual(['From phone 1', 'From phone 2']);
  });

  it('does not conflict with its own save after a lost response', async () => {
    server.lostResponseCount = 1;
    writeText('Dear');
    await store.dispatch(pushDrafts());
    writeText('Dear Mei,');
    await restartApp();

    await store.dispatch(pushDrafts());

    expect(listServerTexts()).toEqual(['Dear Mei,']);
  });

  it('leaves an edit made during a save unsynced', async () => {
    writeText('Dear');
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      writeText('Dear Mei,');
    });

    await store.dispatch(pushDrafts());

    expect(selectHasUnsyncedDrafts(store.getState())).toBe(true);
  });

  it('downloads an edit from another phone', async () => {
    await saveText('First version');
    editOnOtherPhone(2, { elements: [createTextElement('Second version')] });

    await store.dispatch(pullDrafts());

    expect(listLocalTexts()).toEqual(['Second version']);
  });

  it('never downloads over an unsynced edit', async () => {
    await saveText('First version');
    writeText('From phone 1');
    editOnOtherPhone(2, { elements: [createTextElement('From phone 2')] });

    await store.dispatch(pullDrafts());

    expect(listLocalTexts()).toEqual(['From phone 1']);
  });

  it('removes an unchanged copy of a draft that was deleted elsewhere', async () => {
    await saveText('Dear Mei,');
    server.letters.clear();

    await store.dispatch(pullDrafts());

    expect(listLocalTexts()).toEqual([]);
  });

  it('keeps an edited copy of a draft that was deleted elsewhere', async () => {
    await saveText('Dear Mei,');
    server.letters.clear();
    writeText('Dear Mei, again');

    await store.dispatch(pullDrafts());
    await store.dispatch(pushDrafts());

    expect(listLocalTexts()).toEqual(['Dear Mei, again']);
  });

  it('does not download a draft that was deleted offline', async () => {
    await saveText('Dear Mei,');
    store.dispatch(discardDraft(DRAFT_ID));
    await restartApp();

    await store.dispatch(pullDrafts());
    await store.dispatch(pushDrafts());

    expect([...listLocalTexts(), ...listServerTexts()]).toEqual([]);
  });
});

describe('media', () => {
  it('sends a photo after the OS cache is emptied and the app restarts', async () => {
    await addMedia('photo');
    await mediaFiles.deleteArea('downloads', TEST_SESSION.userId);
    await restartApp();

    await store.dispatch(sendDraft(DRAFT_ID));

    expect(server.letters.get(DRAFT_ID)).toMatchObject({ state: 'delivered', media: [...server.uploads.values()] });
    expect(server.uploads.size).toBe(1);
  });

  it('refuses a 45 MB video with two 3 MB photos before any upload', async () => {
    await addMedia('video', { byteSize: 45_000_000 });
    await addMedia('photo', { byteSize: 3_000_000 });

    await expect(addMedia('photo', { byteSize: 3_000_000 })).rejects.toThrow(
      'That makes 51 MB. A letter holds up to 50 MB.',
    );
    expect(countUploads()).toBe(0);
    expect(listDraftFiles()).toHaveLength(2);
  });

  it('accepts 60.03 seconds of video', async () => {
    await addMedia('video', { durationSeconds: 60.03 });

    expect(listDraftFiles()).toHaveLength(1);
  });

  it('refuses a second video of 40 seconds', async () => {
    await addMedia('video', { durationSeconds: 40 });

    await expect(addMedia('video', { durationSeconds: 40 })).rejects.toThrow('That makes 80 seconds of video.');
  });

  it('does not repeat a refused upload in the background', async () => {
    server.uploadReply = new ErrorReply(422, 'unsupported_media');
    await addMedia('photo');
    await store.dispatch(pushDrafts());

    store.dispatch(updateDraft(DRAFT_ID, { stamp: 'moon' }));
    await store.dispatch(pushDrafts());

    expect(countUploads()).toBe(1);
  });

  it('uploads again when the server has deleted an unused upload', async () => {
    await addMedia('photo');
    await store.dispatch(syncDraft(DRAFT_ID));
    server.uploads.clear();
    store.dispatch(updateDraft(DRAFT_ID, { stamp: 'moon' }));

    await store.dispatch(syncDraft(DRAFT_ID));

    expect(server.letters.get(DRAFT_ID).media).toEqual([...server.uploads.values()]);
    expect(countUploads()).toBe(2);
  });

  it('keeps the local file when another phone edits the draft', async () => {
    await addMedia('photo');
    await store.dispatch(syncDraft(DRAFT_ID));
    editOnOtherPhone(2, { stamp: 'moon' });

    await store.dispatch(pullDrafts());
    await restartApp();

    expect(listDraftFiles()).toHaveLength(1);
  });

  it('deletes the file of a removed element', async () => {
    await addMedia('photo');

    writeText('Only words');
    await restartApp();

    expect(listDraftFiles()).toEqual([]);
  });
});

describe('Send', () => {
  it('sends one letter when the response is lost and the app retries after a restart', async () => {
    await saveText('Dear Mei,');
    server.lostResponseCount = 1;
    await expect(store.dispatch(sendDraft(DRAFT_ID))).rejects.toThrow('Network Error');
    await restartApp();

    await store.dispatch(sendDraft(DRAFT_ID));

    const sendRequests = server.requests.filter(({ route }) => route.endsWith('/send'));
    expect(sendRequests[1]).toEqual(sendRequests[0]);
    expect(listServerTexts()).toEqual(['Dear Mei,']);
    expect(listLocalTexts()).toEqual([]);
  });

  it('keeps a cancelled send as a draft', async () => {
    writeText('Dear Mei,');

    await expect(store.dispatch(sendDraft(DRAFT_ID, { aborted: true }))).rejects.toThrow('cancelled');

    expect(server.letters.get(DRAFT_ID).state).toBe('draft');
  });

  it('refuses 20,001 characters and keeps them', async () => {
    writeText('信'.repeat(20_001));

    await expect(store.dispatch(sendDraft(DRAFT_ID))).rejects.toThrow('That makes 20,001 characters.');

    expect(listLocalTexts()[0]).toHaveLength(20_001);
  });

  it('counts a family emoji as one character', async () => {
    writeText('👨‍👩‍👧‍👦'.repeat(20_000));

    expect((await store.dispatch(sendDraft(DRAFT_ID))).state).toBe('delivered');
  });
});
