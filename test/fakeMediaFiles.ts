/** In-memory MediaFiles. `files` maps `area/userId/name` to the URI or URL that the file came from. */
export function createFakeMediaFiles({ byteSize = 1000 } = {}) {
  const files = new Map<string, string>();
  const getPath = ({ area, userId, name }) => `${area}/${userId}/${name}`;
  return {
    files,
    getFileUri: async (location) => (files.has(getPath(location)) ? `file:///${getPath(location)}` : null),
    async importFile(location, sourceUri) {
      files.set(getPath(location), sourceUri);
      return byteSize;
    },
    downloadFile: jest.fn(async (location, url) => {
      files.set(getPath(location), url);
      return `file:///${getPath(location)}`;
    }),
    deleteFile: async (location) => void files.delete(getPath(location)),
    async deleteArea(area, userId) {
      for (const path of files.keys()) if (path.startsWith(`${area}/${userId}/`)) files.delete(path);
    },
    createUploadBody: async () => new FormData(),
  };
}
