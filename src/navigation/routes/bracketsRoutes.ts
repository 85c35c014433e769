import type {RouteRegistry} from '../types';

export const bracketsRoutes: RouteRegistry = {};
