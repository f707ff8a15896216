export const stationery = {} as const;

export const stationeryErrors = {} as const;
