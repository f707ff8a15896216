export const worries = {} as const;

export const worriesErrors = {} as const;
