import type {RouteRegistry} from '../types';

export const schedulingRoutes: RouteRegistry = {
  DryRun: () => import('../../screens/dryRun/DryRunScreen'),
};
