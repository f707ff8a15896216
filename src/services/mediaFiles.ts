import { toFormData } from 'axios';
import { Directory, File, Paths } from 'expo-file-system';

/** `drafts` holds files that exist nowhere else. `downloads` holds copies, which the OS may delete. */
export type MediaArea = 'drafts' | 'downloads';

/** Store this and never a URI: iOS moves the app's directories at each update. */
export interface MediaFileLocation {
  area: MediaArea;
  userId: string;
  name: string;
}

export interface MediaFiles {
  getFileUri(location: MediaFileLocation): Promise<string | null>;
  /** Copies the file at `sourceUri` and returns its size in bytes. */
  importFile(location: MediaFileLocation, sourceUri: string): Promise<number>;
  /** Returns the URI of the downloaded file. A failed download leaves no file at `location`. */
  downloadFile(location: MediaFileLocation, url: string): Promise<string>;
  deleteFile(location: MediaFileLocation): Promise<void>;
  deleteArea(area: MediaArea, userId: string): Promise<void>;
  /** Returns a multipart body with the file at `uri` as the part named `file`. */
  createUploadBody(uri: string): Promise<object>;
}

function getDirectory(area: MediaArea, userId: string): Directory {
  return new Directory(area === 'drafts' ? Paths.document : Paths.cache, 'media', userId);
}

function getFile({ area, userId, name }: MediaFileLocation): File {
  return new File(getDirectory(area, userId), name);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function prepareDestination(location: MediaFileLocation): File {
  getDirectory(location.area, location.userId).create({ intermediates: true, idempotent: true });
  const file = getFile(location);
  deleteIfPresent(file);
  return file;
}

export const expoMediaFiles: MediaFiles = {
  async getFileUri(location) {
    const file = getFile(location);
    return file.exists ? file.uri : null;
  },
  async importFile(location, sourceUri) {
    const file = prepareDestination(location);
    new File(sourceUri).copy(file);
    return file.size;
  },
  async downloadFile(location, url) {
    // Android writes straight to the destination, and leaves a partial file there after a failure.
    const partialFile = prepareDestination({ ...location, name: `${location.name}.partial` });
    await File.downloadFileAsync(url, partialFile);
    const file = getFile(location);
    deleteIfPresent(file);
    partialFile.move(file);
    return file.uri;
  },
  deleteFile: async (location) => deleteIfPresent(getFile(location)),
  deleteArea: async (area, userId) => deleteIfPresent(getDirectory(area, userId)),
  // React Native reads a part with a `uri` natively, so the bytes never enter JavaScript. Android requires `type`.
  createUploadBody: async (uri) =>
    toFormData({ file: { uri, name: 'upload', type: 'application/octet-stream' } }, new FormData()),
};
