import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { UserFacingError } from '@/api/errors';
import type { MediaInfo } from '@/api/generated/types.gen';
import { useUserId } from '@/features/session/useUserId';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';
import type { MediaFiles } from '@/services/mediaFiles';

import { getDownloadLocation, getDraftLocation, isLocalMediaKey, type MediaVariant } from './localMedia';
import { fetchSignedUrls } from './signedUrls';

type MediaIdentity = Pick<MediaInfo, 'key' | 'kind'>;

async function loadFile(mediaFiles: MediaFiles, userId: string, media: MediaIdentity, variant: MediaVariant) {
  if (isLocalMediaKey(media.key)) {
    const draftUri = await mediaFiles.getFileUri(getDraftLocation(userId, media.key));
    if (!draftUri) throw new UserFacingError(t('media.fileMissing'));
    return draftUri;
  }
  const location = getDownloadLocation(userId, media, variant);
  const storedUri =
    (await mediaFiles.getFileUri(location)) ??
    (await mediaFiles.getFileUri(getDownloadLocation(userId, media, 'full')));
  if (storedUri) return storedUri;

  const { url, thumbnailUrl } = await fetchSignedUrls(media.key);
  return mediaFiles.downloadFile(location, variant === 'thumbnail' && thumbnailUrl ? thumbnailUrl : url);
}

/** Returns a query for the URI of a file on this phone. A server file is downloaded once, and then needs no network. */
export function useMediaUri({ key, kind }: MediaIdentity, variant: MediaVariant) {
  const { mediaFiles } = useDeviceAdapters();
  const userId = useUserId();
  return useQuery({
    queryKey: ['mediaUri', userId, key, kind, variant],
    queryFn: () => loadFile(mediaFiles, userId, { key, kind }, variant),
    staleTime: Infinity,
    networkMode: 'always',
    refetchOnReconnect: true,
  });
}
