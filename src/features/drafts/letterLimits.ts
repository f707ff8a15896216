import { t } from 'i18next';

import { UserFacingError } from '@/api/errors';
import * as limits from '@/api/generated/limits';
import type { MediaInfo } from '@/api/generated/types.gen';
import { toMegabytes } from '@/lib/bytes';
import { sumBy } from '@/lib/numbers';
import { countCharacters } from '@/lib/text';

import { type DraftElement, getPlainText, isMediaElement, removeBlankText } from './elements';
import type { LocalDraft } from './localDraft';

export function listMediaInfo(elements: DraftElement[], media: LocalDraft['media']): MediaInfo[] {
  return elements
    .filter(isMediaElement)
    .flatMap(({ mediaKey }) => media[mediaKey]?.upload ?? media[mediaKey]?.info ?? []);
}

export function sumDurations(mediaInfo: MediaInfo[], kind: MediaInfo['kind']): number {
  return sumBy(mediaInfo, (info) => (info.kind === kind ? (info.durationSeconds ?? 0) : 0));
}

export function countPhotos(elements: DraftElement[]): number {
  return elements.filter(({ kind }) => kind === 'photo').length;
}

/** Returns the sentence for text over the limit, or undefined. */
export function getTextLimitError(elements: DraftElement[]): string | undefined {
  const text = getPlainText(removeBlankText(elements));
  const limit = limits.MAX_LETTER_CHARACTERS;
  // Counting grapheme clusters is slow, and their number never exceeds the length.
  const count = text.length > limit ? countCharacters(text) : text.length;
  return count > limit ? t('drafts.tooManyCharacters', { count, limit }) : undefined;
}

/** Returns the sentence for the first element or media limit that is exceeded, or undefined. */
export function getElementLimitError(elements: DraftElement[], media: LocalDraft['media']): string | undefined {
  if (removeBlankText(elements).length > limits.MAX_LETTER_ELEMENTS) {
    return t('drafts.tooManyElements', { limit: limits.MAX_LETTER_ELEMENTS });
  }
  if (countPhotos(elements) > limits.MAX_LETTER_PHOTOS) {
    return t('errors.too_many_photos', { limit: limits.MAX_LETTER_PHOTOS });
  }
  const mediaInfo = listMediaInfo(elements, media);
  const durationLimits = [
    ['audio', limits.MAX_LETTER_AUDIO_SECONDS],
    ['video', limits.MAX_LETTER_VIDEO_SECONDS],
  ] as const;
  for (const [kind, limit] of durationLimits) {
    const seconds = sumDurations(mediaInfo, kind);
    if (seconds > limit + limits.DURATION_TOLERANCE_SECONDS) {
      return t(`errors.${kind}_too_long`, { seconds: Math.round(seconds), limit });
    }
  }
  const byteSize = sumBy(mediaInfo, (info) => info.byteSize);
  if (byteSize <= limits.MAX_LETTER_MEDIA_BYTES) return undefined;
  return t('errors.letter_too_large', {
    megabytes: toMegabytes(byteSize),
    limit: toMegabytes(limits.MAX_LETTER_MEDIA_BYTES),
  });
}

export function checkLetterLimits({ content, media }: LocalDraft): void {
  const message = getTextLimitError(content.elements) ?? getElementLimitError(content.elements, media);
  if (message) throw new UserFacingError(message);
}
