export const setupWrites = {};
