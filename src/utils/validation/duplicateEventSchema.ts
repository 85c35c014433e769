import {t} from 'i18next';
import {z} from 'zod';

import {createTextSchema} from './textSchema';

export const duplicateEventSchema = z.object({
  name: createTextSchema().min(1, {
    error: () => t('duplicateEvent:nameError'),
  }),
  startDate: z.string().transform(date => date || null),
});
