import { createUser } from '@test/factories';
import { createLetter } from '@test/letterFactories';

import { formatCountdown, getExcerpt, getRecipientLabel, getSenderName } from './letterLabels';

describe('getSenderName', () => {
  it.each([
    ['2027-01-10T08:00:00', 'You'],
    ['2027-01-09T22:00:00', 'You, a day ago'],
    ['2026-12-10T09:12:00', 'You, a month ago'],
    ['2026-01-12T09:12:00', 'You, a year ago'],
    ['2017-01-10T09:12:00', 'You, 10 years ago'],
  ])('names a letter to Future me that was sent at %s', (sentAt, expectedName) => {
    expect(getSenderName(createLetter({ recipientKind: 'self', sentAt }))).toBe(expectedName);
  });

  it('names a sender whose account is deleted', () => {
    expect(getSenderName(createLetter({ sender: createUser({ isDeleted: true }) }))).toBe('Deleted account');
  });
});

describe('getRecipientLabel', () => {
  it.each([
    [{ recipientKind: 'friend', recipientName: 'Old nickname' }, 'To Lena'],
    [{ recipientKind: 'self' }, 'To Future me'],
    [{ recipientKind: 'intimateAccount', recipientName: 'Little bean' }, 'To Little bean'],
    [{ recipientKind: 'address', recipientUser: null, recipientName: 'Grandma' }, 'To Grandma'],
    [{ recipientKind: 'address', recipientUser: null, recipientName: '' }, 'By post'],
    [{ recipientKind: 'link', recipientUser: null }, 'To anyone with the link'],
    [{ recipientKind: 'open', recipientUser: null }, 'An open letter'],
  ])('describes %j', (overrides, expectedLabel) => {
    expect(getRecipientLabel(createLetter(overrides))).toBe(expectedLabel);
  });
});

describe('getExcerpt', () => {
  it.each([
    ['skips a salutation', {}, 'The plum tree flowered.'],
    ['skips a Chinese salutation', { title: '亲爱的莉娜：', excerpt: '亲爱的莉娜： 梅花开了。' }, '梅花开了。'],
    ['keeps a salutation that is the whole text', { excerpt: 'Dear Lena,' }, 'Dear Lena,'],
    ['separates a heading', { title: 'Good news', excerpt: 'Good news We got it.' }, 'Good news · We got it.'],
    ['joins two sentences', { title: 'Hello!', excerpt: 'Hello! We got it.' }, 'Hello! We got it.'],
    ['describes a sealed letter', { title: null, excerpt: null }, 'Sealed until you open it'],
    ['describes a letter without text', { excerpt: '', elementKinds: ['handwriting'] }, 'A handwritten letter'],
  ])('%s', (_name, overrides, expectedExcerpt) => {
    expect(getExcerpt(createLetter(overrides))).toBe(expectedExcerpt);
  });
});

describe('formatCountdown', () => {
  it.each([
    ['2027-01-10T09:29:00', 'Arriving now'],
    ['2027-01-10T09:30:20', 'In 1 minute'],
    ['2027-01-10T09:40:00', 'In 10 minutes'],
    ['2027-01-11T08:00:00', 'In 23 hours'],
    ['2027-01-11T18:00:00', 'Tomorrow'],
    ['2028-01-10T09:00:00', 'In 365 days'],
    ['2047-01-10T09:00:00', 'In 20 years'],
  ])('counts down to %s', (sendAt, expectedText) => {
    expect(formatCountdown(sendAt, new Date('2027-01-10T09:30:00'))).toBe(expectedText);
  });
});
