export const deletion = {} as const;

export const deletionErrors = {} as const;
