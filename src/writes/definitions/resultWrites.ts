export const resultWrites = {};
