import {t} from 'i18next';
import type {Control} from 'react-hook-form';
import {z} from 'zod';

import {createTextSchema} from './textSchema';

export const TIER_SIZE = {minimum: 2, maximum: 64};
const MAX_OVERALL_RANK = 1000;

const rankSchema = z
  .int({
    error: () => t('tiers:editor.errors.rank', {maximum: MAX_OVERALL_RANK}),
  })
  .min(1)
  .max(MAX_OVERALL_RANK);

const seedingSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('pool_ranks'),
    poolRanks: z
      .array(z.number())
      .min(1, {error: () => t('tiers:editor.errors.poolRanks')}),
    isOrderedByRecord: z.boolean(),
  }),
  z
    .object({
      kind: z.literal('overall_ranks'),
      firstRank: rankSchema,
      lastRank: rankSchema,
    })
    .refine(({firstRank, lastRank}) => firstRank < lastRank, {
      path: ['lastRank'],
      error: () => t('tiers:editor.errors.rankOrder'),
    }),
  z.object({
    kind: z.literal('seed_order'),
    teamIds: z
      .array(z.string(), {
        error: () => t('tiers:editor.errors.teamIds', TIER_SIZE),
      })
      .min(TIER_SIZE.minimum)
      .max(TIER_SIZE.maximum),
  }),
]);

/** The settings that decide a tier's games. */
export const tierStructureSchema = z.object({
  size: z
    .int({error: () => t('tiers:editor.errors.size', TIER_SIZE)})
    .min(TIER_SIZE.minimum)
    .max(TIER_SIZE.maximum)
    .nullable(),
  seeding: seedingSchema,
  format: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('single_elimination'),
      hasThirdPlaceGame: z.boolean(),
    }),
    z.object({kind: z.literal('double_elimination')}),
  ]),
});

export const tierSchema = tierStructureSchema.extend({
  name: createTextSchema().min(1, {
    error: () => t('tiers:editor.errors.name'),
  }),
});

export type TierFormValues = z.infer<typeof tierSchema>;
export type TierFormControl = Control<TierFormValues>;
