export const controls = {
  qrCode: 'QR code',
  cameraDeniedTitle: 'The camera is switched off',
  cameraDeniedMessage: 'Allow camera access in Settings to scan, or type the code instead.',
  country: 'Country or region',
  searchCountries: 'Search countries',
  noCountries: 'No country matches that.',
  unknownLinkTitle: 'This link leads nowhere',
  unknownLinkMessage: 'It may be incomplete, or made for a newer Waxwing.',
  goToMailbox: 'Go to Mailbox',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your drafts are safe on this phone.',
  reopen: 'Reopen Waxwing',
} as const;
