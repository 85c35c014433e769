import type {RouteRegistry} from '../types';

export const eventRoutes: RouteRegistry = {
  Team: () => import('../../screens/event/TeamScreen'),
  Game: () => import('../../screens/event/GameScreen'),
  MyEvents: () => import('../../screens/dashboard/MyEventsScreen'),
  EventDashboard: () => import('../../screens/dashboard/EventDashboardScreen'),
};
