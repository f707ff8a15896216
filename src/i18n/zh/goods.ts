export const goods = {};

export const goodsErrors = { gift_unavailable: '这件礼物已下架，请另选一件。' };
