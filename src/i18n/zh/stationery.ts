export const stationery = {};

export const stationeryErrors = {};
