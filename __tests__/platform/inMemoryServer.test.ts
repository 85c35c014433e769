import axios from 'axios';

import {VENUE_TIME_ZONE} from '../../dev/demo/createEvent';
import {DEMO_DIRECTOR_EMAIL} from '../../dev/demo/DirectorClient';
import {createDemoServer} from '../../dev/memory/createDemoServer';
import {DIRECTOR_VIEW_NAMES} from '../../src/queries/prefetchEventViews';
import {getLocalDate} from '../../src/utils/dateFormat';
import {createServer, EVENT_CODE, EVENT_ID} from '../support/fixtures';

function createClient(server, email) {
  return axios.create({
    adapter: server.httpAdapter,
    headers: email && {Authorization: `Bearer ${server.createToken(email)}`},
  });
}

describe('a draft', () => {
  const server = createServer({state: 'draft'});

  test.each([
    [`/events/${EVENT_ID}/schedule`, undefined],
    [`/event-codes/${EVENT_CODE}`, undefined],
    [`/events/${EVENT_ID}`, 'other@example.com'],
  ])('is not found at %s by director %s', async (path, email) => {
    await expect(createClient(server, email).get(path)).rejects.toMatchObject({
      response: {status: 404},
    });
  });

  test('is absent from its owner’s search', async () => {
    const client = createClient(server, DEMO_DIRECTOR_EMAIL);

    const {data} = await client.get('/events', {params: {q: EVENT_CODE}});

    expect(data.events).toEqual([]);
  });
});

describe('the demo server', () => {
  async function openEventInProgress() {
    const client = createClient(createDemoServer(), DEMO_DIRECTOR_EMAIL);
    const {data} = await client.get('/me/events');
    const event = data.events.find(({state}) => state === 'in_progress');
    return {client, event};
  }

  afterEach(() => jest.restoreAllMocks());

  test.each(DIRECTOR_VIEW_NAMES)('has a recorded %s view', async name => {
    const {client, event} = await openEventInProgress();

    expect((await client.get(`/events/${event.id}/${name}`)).status).toBe(200);
  });

  test('moves an event in progress to today', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2031-07-04T18:00Z'));
    const today = getLocalDate(Date.now(), VENUE_TIME_ZONE);

    const {event} = await openEventInProgress();

    expect([event.startDate, event.endDate]).toContain(today);
  });
});
