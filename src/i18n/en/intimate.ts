export const intimate = {} as const;

export const intimateErrors = {} as const;
