import { createUser } from '@test/factories';
import { createLetter } from '@test/letterFactories';

import { getReplyRecipient } from './replyRecipient';

it('replies to the sender of a received letter', () => {
  expect(getReplyRecipient(createLetter())).toEqual({ kind: 'friend', id: 'user-mei', name: 'Mei' });
});

it('replies through the intimate account that the letter came by', () => {
  const letter = createLetter({ recipientKind: 'intimateAccount', intimateAccountId: 'account-1' });

  expect(getReplyRecipient(letter)).toEqual({ kind: 'intimateAccount', id: 'account-1', name: 'Mei' });
});

it('has no recipient when the sender’s account is deleted', () => {
  expect(getReplyRecipient(createLetter({ sender: createUser({ isDeleted: true }) }))).toBeNull();
});

it('has no recipient for a letter sent by link', () => {
  const letter = createLetter({ recipientKind: 'link', recipientUser: null, isSent: true, isReceived: false });

  expect(getReplyRecipient(letter)).toBeNull();
});
