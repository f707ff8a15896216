export const controls = {} as const;

export const controlsErrors = {} as const;
