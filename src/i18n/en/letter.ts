export const letter = {} as const;

export const letterErrors = {} as const;
