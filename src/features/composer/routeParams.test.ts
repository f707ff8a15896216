import { getPlainText } from '@/features/drafts/elements';

import { parseComposerParams } from './routeParams';

const FRIEND_ID = '5b1f0d0e-8a53-4c55-9d0c-0d6f5f0b7a11';

it('prefills the recipient, text and time', () => {
  const sendAt = '2027-02-06T08:00:00.000Z';

  const { content } = parseComposerParams({
    recipientKind: 'friend',
    recipientId: FRIEND_ID,
    recipientName: 'Mei',
    text: 'Dear Mei,\nHappy New Year!',
    sendAt,
  });

  expect(content).toMatchObject({ recipient: { kind: 'friend', id: FRIEND_ID, name: 'Mei' }, sendAt });
  expect(getPlainText(content.elements)).toBe('Dear Mei,\nHappy New Year!');
});

it.each([{ recipientKind: 'friend', recipientId: '42' }, { recipientKind: 'stranger' }, { sendAt: 'tomorrow' }])(
  'drops the unusable value in %j',
  (params) => {
    expect(parseComposerParams(params).content).toMatchObject({ recipient: null, sendAt: null });
  },
);
