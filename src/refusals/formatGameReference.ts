import {t} from 'i18next';

import {formatDayAndTime} from '../utils/dateFormat';
import type {EventLookup} from '../utils/eventLookup';

/** Returns "Owls vs Hawks (Sat 2:00 PM, Field 1)". */
export function formatGameReference(
  gameId: string | undefined,
  lookup: EventLookup,
): string {
  const game = lookup.getGame(gameId);
  const name = lookup.getGameName(gameId);
  return game?.start
    ? t('moves:refusals.scheduledGame', {
        name,
        time: formatDayAndTime(game.start, lookup.event?.venue.timeZone),
        field: lookup.getFieldName(game.fieldId),
      })
    : name;
}
