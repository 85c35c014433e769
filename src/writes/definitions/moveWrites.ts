export const moveWrites = {};
