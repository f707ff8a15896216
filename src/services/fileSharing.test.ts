import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoFileSharing } from './fileSharing';

const mockDeleteDirectory = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    create = jest.fn();
    delete = () => mockDeleteDirectory(this.uri);
    static downloadFileAsync = jest.fn(async (_url, file) => file);

    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

const DOWNLOAD = {
  url: 'http://127.0.0.1/letters/1/pdf',
  headers: { Authorization: 'Bearer token' },
  fileName: 'Letter.pdf',
  mimeType: 'application/pdf',
};

beforeEach(() => jest.clearAllMocks());

it('downloads with the headers, over an earlier copy', async () => {
  await expoFileSharing.shareDownload(DOWNLOAD);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(DOWNLOAD.url, expect.anything(), {
    headers: DOWNLOAD.headers,
    idempotent: true,
  });
});

it('shares the downloaded file with its type', async () => {
  await expoFileSharing.shareDownload(DOWNLOAD);

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared-files/Letter.pdf', { mimeType: 'application/pdf' });
});

it('opens no share sheet when the download fails', async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error('UnableToDownload'));

  await expect(expoFileSharing.shareDownload(DOWNLOAD)).rejects.toThrow('UnableToDownload');

  expect(shareAsync).not.toHaveBeenCalled();
});

it('deletes the directory of downloads', () => {
  expoFileSharing.deleteDownloads();

  expect(mockDeleteDirectory).toHaveBeenCalledWith('file:///cache/shared-files');
});
