import { File } from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { expoMediaFiles } from './mediaFiles';

/** File sizes by URI, with null for a directory. */
const mockEntries = new Map<string, number | null>();

// Like the library, this refuses to overwrite a file, to write into a missing directory and to delete a missing entry.
jest.mock('expo-file-system', () => {
  function writeFile(uri, size) {
    if (mockEntries.has(uri)) throw new Error('destination already exists');
    if (!mockEntries.has(uri.replace(/\/[^/]+$/, ''))) throw new Error('directory does not exist');
    mockEntries.set(uri, size);
  }
  class Entry {
    static downloadFileAsync = jest.fn(async (_url, file) => writeFile(file.uri, 700));

    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockEntries.has(this.uri);
    }
    get size() {
      return mockEntries.get(this.uri);
    }
    create = () => mockEntries.set(this.uri, null);
    copy = (destination) => writeFile(destination.uri, this.size);
    move(destination) {
      this.copy(destination);
      this.delete();
    }
    delete() {
      if (!this.exists) throw new Error('entry does not exist');
      [...mockEntries.keys()].filter((uri) => uri.startsWith(this.uri)).forEach((uri) => mockEntries.delete(uri));
    }
  }
  return { Directory: Entry, File: Entry, Paths: { document: 'file:///document', cache: 'file:///cache' } };
});

const PICKED_URI = 'file:///cache/picked.jpg';
const SIGNED_URL = 'http://127.0.0.1/photo.jpg';
const DRAFT = { area: 'drafts', userId: 'lena', name: 'photo' };
const DOWNLOAD = { ...DRAFT, area: 'downloads' };

beforeEach(() => {
  mockEntries.clear();
  mockEntries.set(PICKED_URI, 1234);
});

it('returns the size of an imported file', async () => {
  expect(await expoMediaFiles.importFile(DRAFT, PICKED_URI)).toBe(1234);
});

it('keeps a draft file after the OS cache is emptied', async () => {
  await expoMediaFiles.importFile(DRAFT, PICKED_URI);

  mockEntries.delete(PICKED_URI);

  expect(await expoMediaFiles.getFileUri(DRAFT)).toBe('file:///document/media/lena/photo');
});

it('downloads into the cache directory of the user', async () => {
  const uri = await expoMediaFiles.downloadFile(DOWNLOAD, SIGNED_URL);

  expect([uri, await expoMediaFiles.getFileUri(DOWNLOAD)]).toEqual([uri, 'file:///cache/media/lena/photo']);
});

describe('after an interrupted download', () => {
  beforeEach(async () => {
    File.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
      mockEntries.set(file.uri, 10);
      throw new Error('connection reset');
    });
    await expect(expoMediaFiles.downloadFile(DOWNLOAD, SIGNED_URL)).rejects.toThrow('connection reset');
  });

  it('does not offer the partial file', async () => {
    expect(await expoMediaFiles.getFileUri(DOWNLOAD)).toBeNull();
  });

  it('downloads the whole file on the next attempt', async () => {
    expect(mockEntries.get(await expoMediaFiles.downloadFile(DOWNLOAD, SIGNED_URL))).toBe(700);
  });
});

it('deletes the files of one user only', async () => {
  const otherDraft = { ...DRAFT, userId: 'mei' };
  await expoMediaFiles.importFile(DRAFT, PICKED_URI);
  await expoMediaFiles.importFile(otherDraft, PICKED_URI);

  await expoMediaFiles.deleteArea('drafts', 'lena');

  expect(await expoMediaFiles.getFileUri(DRAFT)).toBeNull();
  expect(await expoMediaFiles.getFileUri(otherDraft)).not.toBeNull();
});

it('ignores the deletion of a missing file', async () => {
  await expect(expoMediaFiles.deleteFile(DRAFT)).resolves.toBeUndefined();
});

it('builds the multipart part that React Native reads from a file URI', async () => {
  globalThis.FormData = NativeFormData;

  const body = await expoMediaFiles.createUploadBody(PICKED_URI);

  expect(body.getParts()).toMatchObject([
    {
      uri: PICKED_URI,
      headers: {
        'content-disposition': expect.stringContaining('name="file"; filename="upload"'),
        'content-type': 'application/octet-stream',
      },
    },
  ]);
});
