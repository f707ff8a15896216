export const worries = {};

export const worriesErrors = {};
