export const steps = {};

export const stepsErrors = {};
