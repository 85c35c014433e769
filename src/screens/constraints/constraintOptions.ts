import {eachDayOfInterval, formatISO, parseISO} from 'date-fns';
import {t} from 'i18next';
import type {Option} from '../../components/fields/OptionRow';
import type {EventView} from '../../services/generated/api';
import {formatDate} from '../../utils/dateFormat';
import {createEventNames, type EventNames} from '../../utils/eventLookup';
import {groupBy} from '../../utils/groupBy';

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

/** Returns one option for each distinct choice of fields among the divisions other than `divisionId`. */
export function listFieldShortcuts(
  {divisions}: EventView,
  divisionId: string,
): Option<string[]>[] {
  const groups = groupBy(
    divisions.filter(
      ({id, fieldIds}) => id !== divisionId && fieldIds.length > 0,
    ),
    ({fieldIds}) => fieldIds.join(),
  );
  return [...groups.values()]
    .flatMap(group => group.slice(0, 1))
    .map(({name, fieldIds}) => ({
      value: fieldIds,
      label: t('scheduling:constraints.fields.sameAs', {division: name}),
    }));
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
