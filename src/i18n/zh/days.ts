export const days = {};

export const daysErrors = {};
