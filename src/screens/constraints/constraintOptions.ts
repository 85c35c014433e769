import {eachDayOfInterval, formatISO, parseISO} from 'date-fns';

import type {Option} from '../../components/fields/OptionRow';
import type {EventView} from '../../services/generated/api';
import {formatDate} from '../../utils/dateFormat';
import {createEventNames, type EventNames} from '../../utils/eventLookup';

export function listDateOptions({
  startDate,
  endDate,
}: EventView): Option<string>[] {
  return eachDayOfInterval({start: parseISO(startDate), end: parseISO(endDate)})
    .map(day => formatISO(day, {representation: 'date'}))
    .map(date => ({value: date, label: formatDate(date, 'shortDay')}));
}

export function listFieldOptions(event: EventView): Option<string>[] {
  return event.venue.fields.map(({id, name}) => ({value: id, label: name}));
}

export function listTeamOptions(event: EventView): Option<string>[] {
  const names = createEventNames(event);
  return event.teams
    .filter(team => !team.isWithdrawn)
    .map(({id}) => ({
      value: id,
      label: formatTeamWithDivision(id, names),
    }));
}

/** A club often enters teams of one name in several divisions. */
export function formatTeamWithDivision(
  teamId: string,
  names: EventNames,
): string {
  return `${names.getTeamName(teamId)} (${names.getDivisionName(names.getTeam(teamId)?.divisionId)})`;
}
