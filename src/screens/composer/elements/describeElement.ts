import { t } from 'i18next';

import { type DraftElement, getTextExcerpt } from '@/features/drafts/elements';

const MAX_NAME_CHARACTERS = 60;

/** Returns a short name for `element`, for lists and screen readers. */
export function describeElement(element: DraftElement): string {
  if (element.kind === 'sticker') return t(`stationery.stickers.${element.sticker}`);
  if (element.kind === 'photo' && element.caption) return element.caption;
  if (element.kind !== 'text') return t(`composer.kinds.${element.kind}`);
  return getTextExcerpt([element], MAX_NAME_CHARACTERS);
}
