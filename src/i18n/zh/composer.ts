export const composer = {};

export const composerErrors = {};
