import {hashKey} from '@tanstack/react-query';

import type {Catalogue, EventView} from '../../src/services/generated/api';
import type {StoredViews} from './EventStore';

/** The contents of recording.json, which dev/scripts/recordResponses.ts writes. */
export interface Recording {
  /** The day of the recording at the venue, as `yyyy-MM-dd`. */
  date: string;
  presets: Catalogue;
  events: StoredViews[];
  /** The views of an event that was just created. */
  blankViews: StoredViews;
  exchanges: RecordedExchange[];
}

/** The real server's answer to one request that needs a tournament rule. */
export interface RecordedExchange {
  /** The result of `getExchangeKey`. */
  key: string;
  response: unknown;
  /** The event's views afterwards, if the request changed them. */
  views?: StoredViews;
}

/** Includes `event`, because a recorded response is correct only for the event as it was then. */
export function getExchangeKey(
  event: EventView,
  route: string,
  body: unknown,
): string {
  return hashKey([route, body, {...event, revision: 0}]);
}
