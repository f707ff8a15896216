export const controls = {};

export const controlsErrors = {};
