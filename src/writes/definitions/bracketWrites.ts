export const bracketWrites = {};
