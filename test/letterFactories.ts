import { createUser } from './factories';

export function createLetterBody(overrides = {}) {
  const blocks = ['Dear Lena,', 'The plum tree flowered.'].map((text) => ({
    type: 'paragraph',
    spans: [{ text, marks: [] }],
  }));
  const elements = [{ id: 'text-1', kind: 'text', richText: { version: 1, blocks } }];
  return { paper: 'cream', stamp: 'plum', elements, media: [], ...overrides };
}

/** Returns a letter from Mei that the test user has received and read. */
export function createLetter(overrides = {}) {
  return {
    id: 'letter-1',
    state: 'opened',
    sender: createUser(),
    recipientKind: 'friend',
    recipientUser: createUser({ id: 'test-user', nickname: 'Lena' }),
    recipientName: 'Lena',
    intimateAccountId: null,
    isSent: false,
    isReceived: true,
    isUnread: false,
    title: 'Dear Lena,',
    excerpt: 'Dear Lena, The plum tree flowered.',
    trigger: 'none',
    stamp: 'plum',
    elementKinds: ['text'],
    attachmentKinds: [],
    sentAt: '2027-01-10T09:12:00',
    sendAt: '2027-01-10T09:12:00',
    deliveredAt: '2027-01-10T09:12:00',
    openedAt: null,
    body: createLetterBody(),
    ...overrides,
  };
}
