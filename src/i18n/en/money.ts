export const money = {} as const;

export const moneyErrors = {} as const;
