import type {GameView, TimeSlot} from '../../services/generated/api';
import {
  createTimestamp,
  getLocalDate,
  getLocalTime,
} from '../../utils/dateFormat';

/** A time slot as form values in the venue's time zone. A value is empty until it is chosen. */
export interface TimeSlotDraft {
  fieldId: string;
  date: string;
  time: string;
}

export type OptionalTimeSlot = Partial<Pick<GameView, 'fieldId' | 'start'>>;

export function createDraft(
  {fieldId, start}: OptionalTimeSlot,
  timeZone: string,
): TimeSlotDraft {
  return {
    fieldId: fieldId ?? '',
    date: start ? getLocalDate(start, timeZone) : '',
    time: start ? getLocalTime(start, timeZone) : '',
  };
}

/** Returns undefined unless every value is chosen. */
export function parseDraft(
  {fieldId, date, time}: TimeSlotDraft,
  timeZone: string,
): TimeSlot | undefined {
  // A browser's date input reports partly typed years, such as 0002 and 20271.
  const isDate = /^\d{4}-\d\d-\d\d$/.test(date) && date >= '1970';
  return fieldId && isDate && time
    ? {fieldId, start: createTimestamp(date, time, timeZone)}
    : undefined;
}

export function isSameTimeSlot(
  first: OptionalTimeSlot | undefined,
  second: OptionalTimeSlot | undefined,
): boolean {
  return first?.fieldId === second?.fieldId && first?.start === second?.start;
}
