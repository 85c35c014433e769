import {t} from 'i18next';
import {z} from 'zod';

import {createTimestamp} from '../../utils/dateFormat';

export const MAX_ANNOUNCEMENT_LENGTH = 500;

export interface AnnouncementValues {
  text: string;
  timing: 'now' | 'later';
  date: string;
  time: string;
}

/** Counts code points, as the server does, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function createAnnouncementSchema(
  timeZone: string,
): z.ZodType<AnnouncementValues, AnnouncementValues> {
  return z
    .object({
      text: z
        .string()
        .trim()
        .min(1, t('announcements:compose.blank'))
        .refine(
          text => countCharacters(text) <= MAX_ANNOUNCEMENT_LENGTH,
          t('announcements:compose.tooLong', {
            maximum: MAX_ANNOUNCEMENT_LENGTH,
          }),
        ),
      timing: z.enum(['now', 'later']),
      date: z.string(),
      time: z.string(),
    })
    .refine(
      ({timing, date, time}) =>
        timing === 'now' ||
        (date !== '' &&
          time !== '' &&
          Date.parse(createTimestamp(date, time, timeZone)) > Date.now()),
      {path: ['time'], error: t('announcements:compose.pastTime')},
    );
}
