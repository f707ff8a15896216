export const steps = {} as const;

export const stepsErrors = {} as const;
