import {t} from 'i18next';

/** Returns "1st", "2nd", "3rd" and so on. */
export function formatOrdinal(rank: number): string {
  return t('rank', {count: rank, ordinal: true});
}
