export const rooms = {} as const;

export const roomsErrors = {} as const;
