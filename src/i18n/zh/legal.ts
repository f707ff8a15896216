export const legal = {};

export const legalErrors = {};
