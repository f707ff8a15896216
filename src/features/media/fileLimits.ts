import { t } from 'i18next';

import { UserFacingError } from '@/api/errors';
import { DURATION_TOLERANCE_SECONDS, MAX_LETTER_MEDIA_BYTES, MAX_LETTER_VIDEO_SECONDS } from '@/api/generated/limits';
import { toMegabytes } from '@/lib/bytes';

/** Throws if a video of `seconds` exceeds `maxSeconds`, the part of the letter's limit that is still free. */
export function checkVideoDuration(seconds: number, maxSeconds: number): void {
  if (seconds <= maxSeconds + DURATION_TOLERANCE_SECONDS) return;
  const totalSeconds = MAX_LETTER_VIDEO_SECONDS - maxSeconds + seconds;
  throw new UserFacingError(
    t('errors.video_too_long', { seconds: Math.round(totalSeconds), limit: MAX_LETTER_VIDEO_SECONDS }),
  );
}

export function checkFileSize(byteSize: number): void {
  if (byteSize <= MAX_LETTER_MEDIA_BYTES) return;
  throw new UserFacingError(
    t('errors.media_too_large', {
      megabytes: toMegabytes(byteSize),
      limit: toMegabytes(MAX_LETTER_MEDIA_BYTES),
    }),
  );
}
