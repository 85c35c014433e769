import {t} from 'i18next';

/** Returns "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return items.length < 2
    ? items.join('')
    : t('list', {
        leading: items.slice(0, -1).join(', '),
        last: items.at(-1),
      });
}
