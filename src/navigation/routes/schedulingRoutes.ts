import type {RouteRegistry} from '../types';

export const schedulingRoutes: RouteRegistry = {};
