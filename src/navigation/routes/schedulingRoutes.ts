import type {RouteRegistry} from '../types';

export const schedulingRoutes: RouteRegistry = {
  EventCreate: () => import('../../screens/eventSetup/EventCreateScreen'),
  EventSetup: () => import('../../screens/eventSetup/EventSetupScreen'),
  DryRun: () => import('../../screens/dryRun/DryRunScreen'),
  SchedulingConstraints: () =>
    import('../../screens/constraints/SchedulingConstraintsScreen'),
};
