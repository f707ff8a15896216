export const media = {} as const;

export const mediaErrors = {
  unknown_media: 'A photo or recording didn’t finish uploading. Please try again.',
} as const;
