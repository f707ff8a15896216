import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface Download {
  url: string;
  headers?: Record<string, string>;
  /** With its extension, from which iOS takes the type. */
  fileName: string;
  mimeType: string;
}

export interface FileSharing {
  /** Downloads a file without holding it in memory, then opens the share sheet, which can also save it. */
  shareDownload(download: Download): Promise<void>;
  /** Deletes the downloaded files. Android resolves a share before the receiving app has read the file. */
  deleteDownloads(): void;
}

const getDownloadDirectory = () => new Directory(Paths.cache, 'shared-files');

export const expoFileSharing: FileSharing = {
  async shareDownload({ url, headers, fileName, mimeType }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },
  deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
