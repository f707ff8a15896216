export const days = {} as const;

export const daysErrors = {} as const;
