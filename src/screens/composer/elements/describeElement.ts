import { t } from 'i18next';

import { type DraftElement, getPlainText } from '@/features/drafts/elements';
import { truncateCharacters } from '@/lib/text';

const MAX_NAME_CHARACTERS = 60;

/** Returns a short name for `element`, for lists and screen readers. */
export function describeElement(element: DraftElement): string {
  if (element.kind === 'sticker') return t(`stationery.stickers.${element.sticker}`);
  if (element.kind === 'photo' && element.caption) return element.caption;
  if (element.kind !== 'text') return t(`composer.kinds.${element.kind}`);
  return truncateCharacters(getPlainText([element]).replace(/\s+/g, ' ').trim(), MAX_NAME_CHARACTERS);
}
