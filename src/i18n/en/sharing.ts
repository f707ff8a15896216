export const sharing = {
  link: {
    title: 'Letter link',
    menuForWriter: 'Share by link',
    recipientHint: 'They read it in a browser, with no app',
    get: 'Get the link',
    create: 'Create a link',
    share: 'Share the link',
    message: 'I wrote you a letter: {{url}}',
    revoke: 'Switch the link off',
    revokeTitle: 'Switch the link off?',
    confirmRevoke: 'Switch off',
    revokeMessage:
      'Everyone who has it loses the letter, and the QR code on a printed copy stops working. You can make a new link.',
    takeDownMessage:
      'Everyone who has it loses the letter, and the QR code on a printed copy stops working. The writer can’t make another. You keep the letter.',
    explanations: {
      forWriter:
        'Anyone with the link can read this letter in a browser, from the day it arrives. It never shows an address, gift or red envelope.',
      forRecipient: 'The writer has made a link to this letter. Anyone who has it can read the letter in a browser.',
      none: 'This letter has no link. If the writer makes one, you can switch it off here.',
      takenDown: 'The recipient or a moderator took this letter’s link down.',
    },
  },
  export: {
    title: 'Export everything',
    subtitle: 'One ZIP that opens in any browser, with no app and no connection. It’s free.',
    contents: {
      letters: {
        title: 'Every letter, as it looks here',
        hint: 'Received, sent, scheduled and drafts, with your intimate accounts',
      },
      media: {
        title: 'Photos, voice, video and handwriting',
        hint: 'As ordinary files that play anywhere',
      },
      data: {
        title: 'Your data as JSON',
        hint: 'Days, friends, orders, steps and more',
      },
    },
    start: 'Start export',
    restart: 'Make a new export',
    building: 'Packing your letters… {{percent}}%',
    buildingHint: 'You can leave this screen. We’ll tell you when it’s ready.',
    ready: '{{megabytes}} MB · made {{createdAt}} · kept until {{expiresAt}}',
    download: 'Save or share the ZIP',
    failed: 'The export couldn’t be finished. Your letters are unaffected, so please try again.',
  },
} as const;

export const sharingErrors = {
  link_taken_down: 'The recipient or a moderator took this letter’s link down.',
} as const;
