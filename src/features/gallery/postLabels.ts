import { t } from 'i18next';

import type { PostSummary } from '@/api/generated/types.gen';
import { getDisplayName } from '@/features/profile/displayName';

/** Returns `Open letter`, `Shared letter`, or the source and year of a historical letter. */
export function getPostOverline({ kind, attribution }: Pick<PostSummary, 'kind' | 'attribution'>): string {
  if (attribution) return `${attribution.source} · ${attribution.year}`;
  return kind === 'openLetter' ? t('gallery.kinds.openLetter') : t('gallery.kinds.sharedLetter');
}

export function getPostAuthorName({ author, attribution }: Pick<PostSummary, 'author' | 'attribution'>): string {
  return author ? getDisplayName(author) : (attribution?.authorName ?? t('gallery.anonymous'));
}
