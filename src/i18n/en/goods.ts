export const goods = {} as const;

export const goodsErrors = {} as const;
