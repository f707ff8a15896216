import { randomUUID } from 'expo-crypto';

import type { MediaInfo, MediaKind } from '@/api/generated/types.gen';
import type { MediaFileLocation, MediaFiles } from '@/services/mediaFiles';

const LOCAL_KEY_PREFIX = 'local-';

// iOS chooses a decoder for audio and video by extension. Pictures are recognised by content.
const FILE_EXTENSIONS: Record<MediaKind, string> = { image: 'image', audio: 'm4a', video: 'mp4' };

export type MediaVariant = 'full' | 'thumbnail';

export type MediaMeasurements = Pick<MediaInfo, 'kind'> & Partial<Omit<MediaInfo, 'key' | 'byteSize'>>;

/** Returns true for a file that is only on this phone. Its key is also its file name. */
export function isLocalMediaKey(key: string): boolean {
  return key.startsWith(LOCAL_KEY_PREFIX);
}

export function getDraftLocation(userId: string, localKey: string): MediaFileLocation {
  return { area: 'drafts', userId, name: localKey };
}

export function getDownloadLocation(
  userId: string,
  { key, kind }: Pick<MediaInfo, 'key' | 'kind'>,
  variant: MediaVariant,
): MediaFileLocation {
  return { area: 'downloads', userId, name: `${key}-${variant}.${FILE_EXTENSIONS[kind]}` };
}

/** Copies the temporary file at `uri` out of the OS cache. */
export async function createLocalMedia(
  mediaFiles: MediaFiles,
  userId: string,
  uri: string,
  measurements: MediaMeasurements,
): Promise<MediaInfo> {
  const key = `${LOCAL_KEY_PREFIX}${randomUUID()}.${FILE_EXTENSIONS[measurements.kind]}`;
  const byteSize = await mediaFiles.importFile(getDraftLocation(userId, key), uri);
  return { width: null, height: null, durationSeconds: null, waveform: null, ...measurements, key, byteSize };
}
