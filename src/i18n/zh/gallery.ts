export const gallery = {};

export const galleryErrors = {};
