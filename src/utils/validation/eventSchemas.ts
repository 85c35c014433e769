import {differenceInCalendarDays, parseISO} from 'date-fns';
import {t} from 'i18next';
import {z} from 'zod';

import {normalizeSearchText} from '../normalizeSearchText';
import {parseCoordinates} from '../parseCoordinates';
import {createTextSchema} from './textSchema';

export const MAX_FIELD_COUNT = 100;
const MAX_DAY_COUNT = 14;
const MAX_ADDRESS_LENGTH = 200;
const MAX_PARKING_NOTES_LENGTH = 1000;
const MAX_FEE = 1_000_000;

function createRequiredTextSchema(
  errorKey: 'name' | 'venueName' | 'address' | 'city' | 'fieldName',
  maximum?: number,
): z.ZodString {
  return createTextSchema(maximum).min(1, {
    error: () => t(`eventSetup:errors.${errorKey}`),
  });
}

const dateSchema = z
  .string()
  .min(1, {error: () => t('eventSetup:errors.date')});
export const timeSchema = z
  .string()
  .min(1, {error: () => t('eventSetup:errors.time')});
const feeSchema = z
  .number({error: () => t('eventSetup:errors.fee')})
  .min(0)
  .max(MAX_FEE)
  .nullable();

export const fieldSchema = z.object({
  name: createRequiredTextSchema('fieldName'),
});

const fieldsSchema = z.array(fieldSchema).superRefine((fields, context) => {
  const keys = fields.map(({name}) => normalizeSearchText(name));
  fields.forEach(({name}, index) => {
    if (keys.indexOf(normalizeSearchText(name)) < index) {
      context.addIssue({
        code: 'custom',
        path: [index, 'name'],
        message: t('errors:duplicateName', {name}),
      });
    }
  });
});

const venueSchema = z
  .object({
    name: createRequiredTextSchema('venueName'),
    address: createRequiredTextSchema('address', MAX_ADDRESS_LENGTH),
    city: createRequiredTextSchema('city'),
    timeZone: z.string(),
    coordinates: z
      .string()
      .trim()
      .refine(text => text === '' || parseCoordinates(text), {
        error: () => t('eventSetup:errors.coordinates'),
      }),
    parkingNotes: createTextSchema(MAX_PARKING_NOTES_LENGTH),
  })
  .transform(({coordinates, ...venue}) => ({
    ...venue,
    lat: parseCoordinates(coordinates)?.lat ?? null,
    lng: parseCoordinates(coordinates)?.lng ?? null,
  }));

export const eventSchema = z
  .object({
    name: createRequiredTextSchema('name'),
    startDate: dateSchema,
    endDate: dateSchema,
    dayStart: timeSchema,
    dayEnd: timeSchema,
    maxHoursPerDay: z
      .number({error: () => t('eventSetup:errors.maxHours')})
      .min(1)
      .max(24),
    entryFee: feeSchema,
    gateFee: feeSchema,
    venue: venueSchema,
    /** The fields of a new event. An existing event saves each of its fields separately. */
    newFields: fieldsSchema.optional(),
  })
  .superRefine(({startDate, endDate, dayStart, dayEnd}, context) => {
    const addIssue = (name: string, message: string): void =>
      context.addIssue({code: 'custom', path: [name], message});
    const dayCount =
      differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
    if (dayCount < 1) {
      addIssue('endDate', t('eventSetup:errors.endDate'));
    }
    if (dayCount > MAX_DAY_COUNT) {
      addIssue(
        'endDate',
        t('errors:limitExceeded.day_count', {
          maximum: MAX_DAY_COUNT,
          actual: dayCount,
        }),
      );
    }
    if (dayEnd <= dayStart) {
      addIssue('dayEnd', t('eventSetup:errors.dayEnd'));
    }
  });

export type EventFormValues = z.input<typeof eventSchema>;
export type EventFormOutput = z.output<typeof eventSchema>;
