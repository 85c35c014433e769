import type {Sport} from '../services/generated/api';

export const SPORTS = ['softball', 'baseball'] as const satisfies Sport[];
