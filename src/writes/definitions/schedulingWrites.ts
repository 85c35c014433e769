export const schedulingWrites = {};
