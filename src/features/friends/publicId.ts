import { PUBLIC_ID_LENGTH } from '@/api/generated/limits';
import { normalizeCode } from '@/lib/text';

export function createFriendLink(publicId: string): string {
  return `waxwing://friends/add?id=${publicId}`;
}

/** Returns the public ID in a typed ID, a friend link or a pasted invitation, or null if `text` holds none. */
export function extractPublicId(text: string): string | null {
  const linkedId = /friends\/add\?id=(\w+)/.exec(text)?.[1];
  const publicId = normalizeCode(linkedId ?? text.replace(/^\s*ID[\s:]+/i, ''));
  return publicId.length === PUBLIC_ID_LENGTH ? publicId : null;
}
