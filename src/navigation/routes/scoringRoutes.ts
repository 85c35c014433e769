import type {RouteRegistry} from '../types';

export const scoringRoutes: RouteRegistry = {};
