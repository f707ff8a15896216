export const goods = {};

export const goodsErrors = {};
