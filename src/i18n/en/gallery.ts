export const gallery = {} as const;

export const galleryErrors = {} as const;
