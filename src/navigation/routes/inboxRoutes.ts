import type {RouteRegistry} from '../types';

export const inboxRoutes: RouteRegistry = {
  Announcements: () =>
    import('../../screens/announcements/AnnouncementsScreen'),
};
