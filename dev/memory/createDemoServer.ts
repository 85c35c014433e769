import {addDays, differenceInCalendarDays, formatISO, parseISO} from 'date-fns';

import {getLocalDate} from '../../src/utils/dateFormat';
import {VENUE_TIME_ZONE} from '../demo/createEvent';
import {InMemoryServer} from '../InMemoryServer';
import storedRecording from './recording.json';
import type {Recording} from './recordingFormat';

/** Returns a server with the recorded demo events, moved from the day of the recording to today. */
export function createDemoServer(): InMemoryServer {
  const dayOffset = differenceInCalendarDays(
    parseISO(getLocalDate(Date.now(), VENUE_TIME_ZONE)),
    parseISO(storedRecording.date),
  );
  const recording: Recording = JSON.parse(
    JSON.stringify(storedRecording).replace(/\b\d{4}-\d\d-\d\d/g, date =>
      formatISO(addDays(parseISO(date), dayOffset), {representation: 'date'}),
    ),
  );

  const server = new InMemoryServer(recording);
  recording.events.forEach(views => server.addEvent(views.event, views));
  server.setResponse('GET /presets', recording.presets);
  return server;
}
