import type {RouteRegistry} from '../types';

export const eventRoutes: RouteRegistry = {
  Team: () =>
    import(
      /* webpackChunkName: "spectator" */ '../../screens/event/TeamScreen'
    ),
  Game: () =>
    import(
      /* webpackChunkName: "spectator" */ '../../screens/event/GameScreen'
    ),
  MyEvents: () => import('../../screens/dashboard/MyEventsScreen'),
  EventDashboard: () => import('../../screens/dashboard/EventDashboardScreen'),
};
