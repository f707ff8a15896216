export const legal = {
  terms: {
    title: 'Terms',
    subtitle: 'What we promise, and what we ask of you',
    sections: {
      ownership: {
        heading: 'Your letters are yours',
        text: 'You keep every right to what you write, draw and record. You let us store it and show it to the people you choose, and nothing more. A delivered letter also belongs to its recipient and can’t be changed or taken back.',
      },
      delivery: {
        heading: 'Delivery',
        text: 'We deliver a scheduled letter at its time, or as soon as we can after an outage. If its recipient is no longer your friend or has left, it returns to your Drafts. Keep a phone number or e-mail address that works, and export your letters whenever you like, free of charge.',
      },
      money: {
        heading: 'Money, gifts and printed letters',
        text: 'You see the total before you pay. Red envelopes carry no fee, and whatever is unclaimed after 24 hours returns to your wallet. Until a letter is delivered you can remove a paid item for a full refund. A gift or printed letter that can’t be shipped is refunded.',
      },
      conduct: {
        heading: 'Be kind',
        text: 'Don’t use Waxwing to harass, threaten, deceive or exploit anyone, to share what isn’t yours to share, or to break the law. Moderators can remove reported content and suspend an account from public posting. Contact support if you think they got it wrong.',
      },
      help: {
        heading: 'Blue bird is not a helpline',
        text: 'Answers come from other users, not from professionals. If you or someone else is in danger, call your local emergency number.',
      },
      leaving: {
        heading: 'Leaving',
        text: 'You can delete your account in Settings at any time, once no payment or shipment is under way.',
      },
    },
  },
  privacy: {
    title: 'Privacy policy',
    subtitle: 'In plain words',
    sections: {
      stored: {
        heading: 'What we keep',
        text: 'Your phone number or e-mail address, nickname, avatar, language and time zone; your letters, drafts, friends, days, intimate accounts, posts and messages; your orders, addresses and wallet history; and your daily step count, if you allow it. We remove the location from photos and videos. We show no ads and sell nothing about you.',
      },
      others: {
        heading: 'What other people see',
        text: 'A letter is seen by its recipient, and by anyone who holds its link if you make one. Posts and comments are public. Friends and the members of your rooms see your steps while you share them. Nobody can find you by phone number or e-mail address.',
      },
      moderators: {
        heading: 'What moderators can read',
        text: 'Public posts, and whatever is reported. They see a private letter only after its recipient reports it. They never see who wrote a worry.',
      },
      operators: {
        heading: 'What operators can read',
        text: 'Letters are encrypted on their way to us, but not end to end. The people who run the servers could technically read anything stored there, including who wrote a worry. The app gives them no screen for it.',
      },
      partners: {
        heading: 'Who helps us',
        text: 'Mail and text services get your contact to send codes. The push service gets a short notice, never a letter’s text. The payment service takes your card; we never see it. Our shipping partner gets the address and, for a printed letter, its pages. Crash reports hold no personal data.',
      },
      choices: {
        heading: 'Your choices',
        text: 'Settings lets you export everything, or delete your account. Deleting removes your personal data. Letters you sent stay with their recipients, from “Deleted account”, and payment records stay without your details.',
      },
    },
  },
} as const;
