import {t} from 'i18next';
import {z} from 'zod';

export const duplicateEventSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, {error: () => t('placings:duplicate.nameError')}),
  startDate: z.string().transform(date => date || null),
});
