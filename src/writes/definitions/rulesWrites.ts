export const rulesWrites = {};
