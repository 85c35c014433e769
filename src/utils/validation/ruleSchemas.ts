import {t} from 'i18next';
import {z} from 'zod';
import {createTextSchema} from './textSchema';

const MAX_TEXT_LENGTH = 200;

function createNumberSchema(minimum: number, maximum: number): z.ZodNumber {
  const error = (): string =>
    t('rules:valueForm.numberRange', {minimum, maximum});
  return z.number({error}).min(minimum, {error}).max(maximum, {error});
}

function createIntegerSchema(minimum: number, maximum: number): z.ZodNumber {
  const error = (): string =>
    t('rules:valueForm.wholeNumberRange', {minimum, maximum});
  return z.int({error}).min(minimum, {error}).max(maximum, {error});
}

const runsSchema = createIntegerSchema(1, 99);

export const numberRuleSchema = z.discriminatedUnion('key', [
  z.object({key: z.literal('innings'), value: createIntegerSchema(1, 9)}),
  z.object({
    key: z.literal('time_limit_minutes'),
    value: createIntegerSchema(30, 240).nullable(),
  }),
  z.object({key: z.literal('forfeit_runs'), value: runsSchema}),
  z.object({
    key: z.literal(['pitching_distance_feet', 'base_distance_feet']),
    value: createNumberSchema(10, 100),
  }),
]);

export type NumberRuleForm = z.infer<typeof numberRuleSchema>;

/** `runLeads` has one item per inning, null where no lead ends the game. */
export const runRuleSchema = z.object({
  runLeads: z.array(runsSchema.nullable()),
});

export const extraInningsSchema = z.object({
  text: createTextSchema(MAX_TEXT_LENGTH).min(1, {
    error: () => t('rules:valueForm.textRequired'),
  }),
});
