export const handwriting = {};

export const handwritingErrors = {};
