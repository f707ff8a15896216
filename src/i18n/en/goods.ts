export const goods = {} as const;

export const goodsErrors = { gift_unavailable: 'That gift is no longer available. Please choose another.' } as const;
