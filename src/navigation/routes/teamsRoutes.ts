import type {RouteRegistry} from '../types';

export const teamsRoutes: RouteRegistry = {};
