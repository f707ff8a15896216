import { MAX_BADGE_COUNT } from './generated/limits';

/** Returns `99+` for a count that the server stopped at its limit. */
export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
