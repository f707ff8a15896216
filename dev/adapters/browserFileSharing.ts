import type { FileSharing } from '@/services/fileSharing';

/** Saves the file to the browser's downloads, in place of a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareDownload({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`download failed with status=${response.status}`);
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(await response.blob());
    anchor.download = fileName;
    anchor.click();
  },
  deleteDownloads() {},
};
