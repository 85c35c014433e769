export const announcementWrites = {};
