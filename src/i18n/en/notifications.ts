export const notifications = {
  title: 'Notifications',
  channelName: 'Letters and reminders',
  offerTitle: 'Hear when a letter arrives?',
  offers: {
    letterSent:
      'We’ll tell you when a letter comes for you, even years from now. A notification never shows what it says.',
    friendAdded: 'We’ll tell you when a friend accepts or writes. A notification never shows what a letter says.',
    dayAdded: 'We’ll remind you at 9:00, in time to write, and tell you when a letter comes for you.',
  },
  turnOn: 'Turn on notifications',
  turnOnShort: 'Turn on',
  notNow: 'Not now',
  offMessage: 'Notifications are off on this phone.',
  categories: {
    letters: { title: 'Letters', hint: 'When one arrives, or can’t be delivered' },
    people: { title: 'People', hint: 'Friend requests and intimate accounts' },
    money: { title: 'Money and orders', hint: 'Red envelopes, refunds and shipments' },
    community: { title: 'Explore and Blue bird', hint: 'Comments, answers and thanks' },
    rooms: { title: 'Message rooms', hint: 'New messages from walking friends' },
  },
} as const;
