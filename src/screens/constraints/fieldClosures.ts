import type {Field, FieldClosure} from '../../services/generated/api';
import {groupBy} from '../../utils/groupBy';

/** The `fieldId` of a closure that stands for one closure of each field. */
export const ALL_FIELDS_ID = 'all';

/** Replaces the closures that close all of `fields` for one period with a single closure. */
export function collapseClosures(
  closures: FieldClosure[],
  fields: Field[],
): FieldClosure[] {
  const groups = groupBy(
    closures,
    ({period: {date, start, end}}) => `${date} ${start} ${end}`,
  );
  return [...groups.values()].flatMap(group => {
    const [first] = group;
    const closedCount = new Set(group.map(({fieldId}) => fieldId)).size;
    return first && closedCount > 1 && closedCount === fields.length
      ? {...first, fieldId: ALL_FIELDS_ID}
      : group;
  });
}

/** The inverse of `collapseClosures`. */
export function expandClosures(
  closures: FieldClosure[],
  fields: Field[],
): FieldClosure[] {
  return closures.flatMap(closure =>
    closure.fieldId === ALL_FIELDS_ID
      ? fields.map(({id}) => ({...closure, fieldId: id}))
      : closure,
  );
}
