import type {GameLength, Sport} from '../../services/generated/api';
import {useGetEvent} from '../events/useGetEvent';
import {useGetEventRules} from './useGetEventRules';

/**
 * Returns the game length that the rules give a division, with its label, once they have loaded.
 * The division's own rules apply while `sport` and `age` equal its stored values.
 */
export function useDefaultGameLength(
  eventId: string,
  sport: Sport,
  age: number | null,
  divisionId?: string,
): GameLength | undefined {
  const rules = useGetEventRules(eventId).data;
  const division = useGetEvent(eventId).data?.divisions.find(
    ({id}) => id === divisionId,
  );
  const sheet = rules?.divisions.find(item => item.divisionId === divisionId);
  if (sheet && division?.sport === sport && division.age === age) {
    return sheet.gameLength;
  }
  return rules?.newDivisionGameLengths
    .filter(entry => entry.sport === sport)
    .find(({minAge, maxAge}) =>
      minAge === null || maxAge === null
        ? age === null
        : age !== null && minAge <= age && age <= maxAge,
    )?.gameLength;
}
