import type {RouteRegistry} from '../types';

export const inboxRoutes: RouteRegistry = {};
