export const intimate = {};

export const intimateErrors = {};
