import {addDays, differenceInCalendarDays, formatISO, parseISO} from 'date-fns';

import {getLocalDate} from '../../src/utils/dateFormat';
import {VENUE_TIME_ZONE} from '../demo/createEvent';
import {InMemoryServer} from '../InMemoryServer';
import type {StoredViews} from './EventStore';
import recording from './recording.json';

/** Returns a server with the recorded demo events, moved from the day of the recording to today. */
export function createDemoServer(): InMemoryServer {
  const dayOffset = differenceInCalendarDays(
    parseISO(getLocalDate(Date.now(), VENUE_TIME_ZONE)),
    parseISO(recording.date),
  );
  const events: StoredViews[] = JSON.parse(
    JSON.stringify(recording.events).replace(/\b\d{4}-\d\d-\d\d/g, date =>
      formatISO(addDays(parseISO(date), dayOffset), {representation: 'date'}),
    ),
  );

  const server = new InMemoryServer();
  events.forEach(views => server.addEvent(views.event, views));
  server.setResponse('GET /presets', recording.presets);
  return server;
}
