import {t} from 'i18next';
import {z} from 'zod';

const MAX_NAME_LENGTH = 100;

/** Trims the text and counts its length in code points, as the server does. */
export function createTextSchema(maximum = MAX_NAME_LENGTH): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const actual = [...text].length;
      if (actual > maximum) {
        context.addIssue(t('errors:textTooLong', {maximum, actual}));
      }
    });
}
