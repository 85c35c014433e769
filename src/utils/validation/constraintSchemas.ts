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
