export const handwriting = {} as const;

export const handwritingErrors = {} as const;
