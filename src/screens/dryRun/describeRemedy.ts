import {t} from 'i18next';

import type {EventView, Remedy} from '../../services/generated/api';
import {formatDate, formatTimeOfDay} from '../../utils/dateFormat';
import {createEventNames} from '../../utils/eventLookup';

interface RemedyText {
  title: string;
  subtitle: string;
}

export function describeRemedy(remedy: Remedy, event: EventView): RemedyText {
  const describeCurrentValue = (value: string): string =>
    t('scheduling:remedies.insteadOf', {value});
  const describeDivisions = (divisionIds: string[]): string =>
    t('scheduling:remedies.forDivisions', {
      divisions: divisionIds
        .map(createEventNames(event).getDivisionName)
        .join(', '),
    });

  switch (remedy.kind) {
    case 'add_fields':
      return {
        title: t('scheduling:remedies.addFields', {count: remedy.fieldCount}),
        subtitle:
          remedy.divisionIds.length > 0
            ? describeDivisions(remedy.divisionIds)
            : t('scheduling:remedies.fieldTotal', {
                count: event.venue.fields.length + remedy.fieldCount,
              }),
      };
    case 'set_day_end':
      return {
        title: t('scheduling:remedies.setDayEnd', {
          time: formatTimeOfDay(remedy.dayEnd),
        }),
        subtitle: describeCurrentValue(formatTimeOfDay(event.dayEnd)),
      };
    case 'set_day_start':
      return {
        title: t('scheduling:remedies.setDayStart', {
          time: formatTimeOfDay(remedy.dayStart),
        }),
        subtitle: describeCurrentValue(formatTimeOfDay(event.dayStart)),
      };
    case 'set_end_date':
      return {
        title: t('scheduling:remedies.setEndDate', {
          date: formatDate(remedy.endDate),
        }),
        subtitle: describeCurrentValue(formatDate(event.endDate)),
      };
    case 'set_pool_game_count':
      return {
        title: t('scheduling:remedies.setPoolGameCount', {
          count: remedy.poolGameCount,
        }),
        subtitle: describeDivisions(remedy.divisionIds),
      };
  }
}
