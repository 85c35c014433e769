export const eventWrites = {};
