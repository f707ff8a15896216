import type { LetterDetail, Recipient } from '@/api/generated/types.gen';

/** Returns who a reply or a further letter goes to, or null if there is nobody to write to. */
export function getReplyRecipient(letter: LetterDetail): Recipient | null {
  if (letter.recipientKind === 'self') return { kind: 'self', id: null, name: '' };
  const correspondent = letter.isReceived ? letter.sender : letter.recipientUser;
  if (correspondent?.isDeleted) return null;
  if (letter.recipientKind === 'intimateAccount' && letter.intimateAccountId) {
    const name = correspondent?.nickname ?? letter.recipientName;
    return { kind: 'intimateAccount', id: letter.intimateAccountId, name };
  }
  return correspondent && { kind: 'friend', id: correspondent.id, name: correspondent.nickname };
}
