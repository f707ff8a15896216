export const rooms = {};

export const roomsErrors = {};
