import {t} from 'i18next';
import {z} from 'zod';

import {timeSchema} from './eventSchemas';

export const periodSchema = z
  .object({
    subjectId: z
      .string()
      .min(1, {error: () => t('scheduling:constraints.period.subjectError')}),
    date: z.string(),
    start: timeSchema,
    end: timeSchema,
  })
  .refine(({start, end}) => start < end, {
    path: ['end'],
    error: () => t('errors:endBeforeStart'),
  });

export type PeriodFormValues = z.infer<typeof periodSchema>;

/** `teamIds` has one item per select field, empty while no team is chosen. */
export const teamLinkSchema = z.object({
  teamIds: z
    .array(z.string())
    .transform(teamIds => [...new Set(teamIds)].filter(Boolean))
    .refine(teamIds => teamIds.length >= 2, {
      error: () => t('scheduling:constraints.links.error'),
    }),
});
