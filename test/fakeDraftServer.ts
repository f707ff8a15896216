import { AxiosError } from 'axios';

import { createPage } from './factories';
import { ErrorReply, installFakeApi } from './fakeApi';

/** Answers the draft, upload and send routes from memory, with the server's revision rules. */
export function installFakeDraftServer() {
  const letters = new Map();
  const uploads = new Map();
  const server = { letters, uploads, uploadReply: null, lostResponseCount: 0, requests: [] };

  const listDrafts = () => [...letters.values()].filter(({ state }) => state === 'draft');

  function saveDraft(id, { baseRevision, content }) {
    const stored = letters.get(id);
    const mediaKeys = content.elements.flatMap(({ mediaKey }) => mediaKey ?? []);
    if (!mediaKeys.every((key) => uploads.has(key))) return new ErrorReply(422, 'unknown_media');
    if (!stored && baseRevision > 0) return new ErrorReply(404, 'not_found');
    if (stored && stored.state !== 'draft') return new ErrorReply(409, 'letter_already_sent');
    if (JSON.stringify(stored?.content) === JSON.stringify(content)) return stored;
    if (stored && stored.revision !== baseRevision) return new ErrorReply(409, 'draft_conflict');
    const media = mediaKeys.map((key) => uploads.get(key));
    const updatedAt = '2027-01-10T09:30:00Z';
    letters.set(id, { id, content, media, updatedAt, revision: baseRevision + 1, state: 'draft' });
    return letters.get(id);
  }

  function uploadMedia() {
    const upload = { key: crypto.randomUUID(), kind: 'image', byteSize: 1000 };
    uploads.set(upload.key, upload);
    return upload;
  }

  function handleRoute(route, body) {
    const id = route.split('/')[2];
    if (route === 'GET /drafts/revisions' || route === 'GET /drafts') return createPage(listDrafts());
    if (route === 'POST /media') return server.uploadReply ?? uploadMedia();
    if (route.startsWith('PUT /drafts/')) return saveDraft(id, body);
    if (route.startsWith('DELETE /drafts/')) return letters.delete(id) ? null : new ErrorReply(404, 'not_found');
    if (route.endsWith('/send')) return letters.set(id, { ...letters.get(id), state: 'delivered' }).get(id);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }

  function handleRequest({ route, body }) {
    const reply = handleRoute(route, body);
    if (server.lostResponseCount === 0) return reply;
    server.lostResponseCount -= 1;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  }

  server.requests = installFakeApi(new Proxy({}, { has: () => true, get: () => handleRequest }));
  return server;
}
