import {t} from 'i18next';
import type {Sport} from '../services/generated/api';

export const SPORTS = ['softball', 'baseball'] as const satisfies Sport[];

export function listSportOptions(): {value: Sport; label: string}[] {
  return SPORTS.map(value => ({value, label: t(`sports.${value}`)}));
}
