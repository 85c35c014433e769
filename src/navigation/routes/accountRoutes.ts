import type {RouteRegistry} from '../types';

export const accountRoutes: RouteRegistry = {};
