import {t} from 'i18next';

import type {Period} from '../../services/generated/api';
import {formatDate, formatTimeOfDay} from '../../utils/dateFormat';

/** Returns "Sat, Jun 12, 8:00 AM – 12:00 PM". */
export function formatPeriod({date, start, end}: Period): string {
  return t('scheduling:constraints.period.text', {
    date: formatDate(date, 'shortDay'),
    start: formatTimeOfDay(start),
    end: formatTimeOfDay(end),
  });
}
