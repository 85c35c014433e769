import {createEvent} from './createEvent';
import {DRAFT_EVENT, UPCOMING_EVENT} from './demoDefinitions';
import {
  createBracketDayEvent,
  createCompleteEvent,
  createPoolDayEvent,
} from './demoEvents';
import {
  DEMO_DIRECTOR_EMAIL,
  type DirectorClient,
  signInDirector,
} from './DirectorClient';

/** Creates the demo events unless the demo director already has an event. */
export async function loadDemoEvents(
  serverUrl: string,
): Promise<DirectorClient> {
  const director = await signInDirector(serverUrl, DEMO_DIRECTOR_EMAIL);
  const {data} = await director.http.get<{events: unknown[]}>('/me/events');
  if (data.events.length === 0) {
    await createCompleteEvent(director);
    await createEvent(director, DRAFT_EVENT);
    await createEvent(director, UPCOMING_EVENT);
    await createPoolDayEvent(director);
    await createBracketDayEvent(director);
  }
  return director;
}
