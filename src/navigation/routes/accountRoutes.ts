import type {RouteRegistry} from '../types';

export const accountRoutes: RouteRegistry = {
  SignIn: () => import('../../screens/auth/SignInScreen'),
  Settings: () =>
    import(
      /* webpackChunkName: "spectator" */ '../../screens/settings/SettingsScreen'
    ),
  PendingWrites: () => import('../../screens/writes/PendingWritesScreen'),
};
