import type {RouteRegistry} from '../types';

export const standingsRoutes: RouteRegistry = {};
