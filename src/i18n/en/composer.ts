export const composer = {} as const;

export const composerErrors = {} as const;
