export const controls = {
  qrCode: 'QR code',
  cameraDeniedTitle: 'The camera is switched off',
  cameraDeniedMessage: 'Allow camera access in Settings to scan, or type the code instead.',
  country: 'Country or region',
  searchCountries: 'Search countries',
  noCountries: 'No country matches that.',
} as const;

export const controlsErrors = {} as const;
