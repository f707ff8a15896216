import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { MediaFileLocation, MediaFiles } from '@/services/mediaFiles';

const store = createStore('preview.media', 'files');

const getPath = ({ area, userId, name }: MediaFileLocation) => `${area}/${userId}/${name}`;

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`download failed with status=${response.status}`);
  return response.blob();
}

async function storeBlob(location: MediaFileLocation, url: string): Promise<Blob> {
  const blob = await fetchBlob(url);
  await set(getPath(location), blob, store);
  return blob;
}

export const indexedDbMediaFiles: MediaFiles = {
  async getFileUri(location) {
    const blob = await get<Blob>(getPath(location), store);
    return blob ? URL.createObjectURL(blob) : null;
  },
  importFile: async (location, sourceUri) => (await storeBlob(location, sourceUri)).size,
  downloadFile: async (location, url) => URL.createObjectURL(await storeBlob(location, url)),
  deleteFile: (location) => del(getPath(location), store),
  async deleteArea(area, userId) {
    const prefix = getPath({ area, userId, name: '' });
    const paths = (await keys<string>(store)).filter((path) => path.startsWith(prefix));
    await delMany(paths, store);
  },
  async createUploadBody(uri) {
    const body = new FormData();
    body.append('file', await fetchBlob(uri), 'upload');
    return body;
  },
};
