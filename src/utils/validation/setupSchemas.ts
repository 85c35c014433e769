import {t} from 'i18next';
import {z} from 'zod';

import {SPORTS} from '../sports';
import {createTextSchema} from './textSchema';

const GAME_MINUTES = {minimum: 15, maximum: 300};

const textSchema = createTextSchema();
const nameSchema = textSchema.min(1, {error: () => t('teams:errors.name')});

export const divisionSchema = z.object({
  age: z
    .number()
    .nullish()
    .transform(age => age ?? null),
  name: nameSchema,
  sport: z.enum(SPORTS, {
    error: () => t('teams:errors.sport'),
  }),
  gameMinutes: z
    .int({error: () => t('teams:errors.gameMinutes', GAME_MINUTES)})
    .min(GAME_MINUTES.minimum)
    .max(GAME_MINUTES.maximum),
});

export const poolSchema = z.object({name: nameSchema});

export const teamSchema = z.object({
  name: nameSchema,
  club: textSchema,
  city: textSchema,
  poolId: z.string().nullable(),
});

export type TeamFormValues = z.infer<typeof teamSchema>;
