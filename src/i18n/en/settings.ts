export const settings = {
  account: 'Account',
  app: 'This phone',
  about: 'About',
  addSecondContact: 'Add a second way to sign in',
  language: 'Language',
  appearance: 'Appearance',
  choices: {
    system: 'Same as phone',
    en: 'English',
    zh: '简体中文',
    light: 'Light',
    dark: 'Dark',
  },
  support: 'Contact support',
  noMailApp: 'No mail app is set up. Write to {{supportEmail}}.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your letters stay in your account. This phone forgets them, and its reminders stop.',
  contactTitle: 'How to reach you',
  contactSubtitle: 'With both a phone number and an e-mail address, your letters still find you if one changes.',
  contactSaved: 'Saved. You can sign in with it now.',
  yourData: 'Your data',
} as const;

export const settingsErrors = {} as const;
