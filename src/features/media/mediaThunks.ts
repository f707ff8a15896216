import { CanceledError } from 'axios';
import { t } from 'i18next';

import { isTransientError, UserFacingError } from '@/api/errors';
import { client } from '@/api/generated/client.gen';
import type { MediaInfo, UploadMediaErrors, UploadMediaResponses } from '@/api/generated/types.gen';
import { selectSession } from '@/features/session/sessionSlice';
import type { AppThunk, RootState } from '@/store';

import {
  createLocalMedia,
  getDownloadLocation,
  getDraftLocation,
  isLocalMediaKey,
  type MediaMeasurements,
} from './localMedia';

const RETRY_DELAYS_MS = [500, 1500, 4000];
const PROCESSING_TIMEOUT_MS = 60_000;
const SLOWEST_BYTES_PER_MS = 50;

interface UploadOptions {
  /** Receives the uploaded fraction, from 0 to 1. A retry starts again at 0. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

function getUserId(state: RootState): string {
  const session = selectSession(state);
  if (!session) throw new CanceledError('the session has ended');
  return session.userId;
}

async function postMedia(body: object, byteSize: number, { onProgress, signal }: UploadOptions): Promise<MediaInfo> {
  // The generated uploadMedia() accepts only a Blob, which would load the file into JavaScript memory.
  const { data } = await client.post<UploadMediaResponses, UploadMediaErrors, true>({
    url: '/media',
    security: [{ scheme: 'bearer', type: 'http' }],
    body,
    timeout: Math.round(PROCESSING_TIMEOUT_MS + byteSize / SLOWEST_BYTES_PER_MS),
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    signal,
    throwOnError: true,
  });
  return data;
}

async function retryTransientErrors<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isTransientError(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return sendRequest();
}

export const saveLocalMedia =
  (uri: string, measurements: MediaMeasurements): AppThunk<Promise<MediaInfo>> =>
  async (_dispatch, getState, { adapters }) =>
    createLocalMedia(adapters.mediaFiles, getUserId(getState()), uri, measurements);

/** Uploads a local file and returns the server's record of it. The local file stays until `deleteLocalMedia`. */
export const uploadLocalMedia =
  (media: MediaInfo, options: UploadOptions = {}): AppThunk<Promise<MediaInfo>> =>
  async (_dispatch, getState, { adapters: { mediaFiles } }) => {
    const userId = getUserId(getState());
    const uri = await mediaFiles.getFileUri(getDraftLocation(userId, media.key));
    if (!uri) throw new UserFacingError(t('media.fileMissing'));

    const uploaded = await retryTransientErrors(async () => {
      const body = await mediaFiles.createUploadBody(uri);
      if (getUserId(getState()) !== userId) throw new CanceledError('another user has signed in');
      return postMedia(body, media.byteSize, options);
    });
    if (uploaded.kind !== 'video') {
      // The copy only saves a download, so a full disk must not fail the upload.
      await mediaFiles.importFile(getDownloadLocation(userId, uploaded, 'full'), uri).catch(() => undefined);
    }
    return uploaded;
  };

/** Deletes the file of a local key. A server key is ignored. */
export const deleteLocalMedia =
  (key: string): AppThunk =>
  async (_dispatch, getState, { adapters }) => {
    const session = selectSession(getState());
    if (session && isLocalMediaKey(key)) await adapters.mediaFiles.deleteFile(getDraftLocation(session.userId, key));
  };

/** Deletes every draft file and download of `userId`. */
export const deleteUserMedia =
  (userId: string): AppThunk =>
  async (_dispatch, _getState, { adapters }) => {
    await adapters.mediaFiles.deleteArea('drafts', userId);
    await adapters.mediaFiles.deleteArea('downloads', userId);
  };
