import {t} from 'i18next';
import type {UseFormReturn} from 'react-hook-form';

import type {CreateEventRequest} from '../../services/generated/api';
import type {
  EventFormOutput,
  EventFormValues,
} from '../../utils/validation/eventSchemas';
import {getDeviceTimeZone} from './timeZones';

export type EventForm = UseFormReturn<
  EventFormValues,
  unknown,
  EventFormOutput
>;

export const DEFAULT_HOURS = {
  dayStart: '08:00',
  dayEnd: '21:00',
  maxHoursPerDay: 10,
};
export const DEFAULT_FIELD_COUNT = 4;

export function createBlankFormValues(): EventFormValues {
  return {
    name: '',
    startDate: '',
    endDate: '',
    ...DEFAULT_HOURS,
    entryFee: null,
    gateFee: null,
    venue: {
      name: '',
      address: '',
      city: '',
      timeZone: getDeviceTimeZone(),
      coordinates: '',
      parkingNotes: '',
    },
    newFields: Array.from({length: DEFAULT_FIELD_COUNT}, (_, index) => ({
      name: formatFieldName(index + 1),
    })),
  };
}

export function convertToFormValues(
  event: CreateEventRequest,
): EventFormValues {
  const {name, address, city, timeZone, lat, lng, parkingNotes} = event.venue;
  return {
    name: event.name,
    startDate: event.startDate,
    endDate: event.endDate,
    dayStart: event.dayStart,
    dayEnd: event.dayEnd,
    maxHoursPerDay: event.maxHoursPerDay ?? DEFAULT_HOURS.maxHoursPerDay,
    entryFee: event.entryFee ?? null,
    gateFee: event.gateFee ?? null,
    venue: {
      name,
      address,
      city,
      timeZone,
      coordinates: typeof lat === 'number' ? `${lat}°, ${lng}°` : '',
      parkingNotes: parkingNotes ?? '',
    },
  };
}

/** Returns the next numbered name that none of `fields` has. */
export function suggestFieldName(fields: {name: string}[]): string {
  const names = new Set(fields.map(field => field.name));
  let fieldNumber = fields.length + 1;
  while (names.has(formatFieldName(fieldNumber))) {
    fieldNumber += 1;
  }
  return formatFieldName(fieldNumber);
}

function formatFieldName(fieldNumber: number): string {
  return t('eventSetup:fields.numberedName', {number: fieldNumber});
}
