import type {TimeSlot} from '../../services/generated/api';
import {groupBy} from '../../utils/groupBy';
import type {OptionalTimeSlot} from './timeSlotDraft';

const SUGGESTION_COUNT = 4;

/**
 * Returns one time slot for each of the starts nearest to `current`, preferring later starts and
 * the current field. `timeSlots` must be sorted by start.
 */
export function selectSuggestions(
  timeSlots: TimeSlot[],
  current: OptionalTimeSlot,
): TimeSlot[] {
  const candidates = [
    ...groupBy(timeSlots, ({start}) => start).values(),
  ].flatMap(
    group =>
      group.find(({fieldId}) => fieldId === current.fieldId) ??
      group.slice(0, 1),
  );
  const earlierCount = candidates.filter(
    ({start}) => current.start && start < current.start,
  ).length;
  return candidates
    .slice(0, earlierCount + SUGGESTION_COUNT)
    .slice(-SUGGESTION_COUNT);
}
