export const legal = {} as const;

export const legalErrors = {} as const;
