import {VENUE_TIME_ZONE} from '../../dev/demo/createEvent';
import {DEMO_IMPORT_TEXT} from '../../dev/demo/demoDefinitions';
import {DEMO_DIRECTOR_EMAIL} from '../../dev/demo/DirectorClient';
import {createDemoServer} from '../../dev/memory/createDemoServer';
import {DIRECTOR_VIEW_NAMES} from '../../src/queries/prefetchEventViews';
import {getLocalDate} from '../../src/utils/dateFormat';
import {createServerClient} from '../support/createServerClient';

const UNSUPPORTED = {response: {status: 405}};

async function openEvent(state) {
  const client = createServerClient(createDemoServer(), DEMO_DIRECTOR_EMAIL);
  const {data} = await client.get('/me/events');
  const event = data.events.find(summary => summary.state === state);
  return {client, event, eventPath: `/events/${event.id}`};
}

// Every test runs on a day other than that of the recording.
beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2031-07-04T18:00Z'));
});
afterEach(() => jest.restoreAllMocks());

test.each(DIRECTOR_VIEW_NAMES)('the %s view is recorded', async name => {
  const {client, eventPath} = await openEvent('in_progress');

  expect((await client.get(`${eventPath}/${name}`)).status).toBe(200);
});

test('an event in progress is moved to today', async () => {
  const today = getLocalDate(Date.now(), VENUE_TIME_ZONE);

  const {event} = await openEvent('in_progress');

  expect([event.startDate, event.endDate]).toContain(today);
});

test('a new event is a draft with the requested values', async () => {
  const {client} = await openEvent('draft');
  const request = {
    id: 'event-9',
    name: 'Fall Cup',
    venue: {name: 'Elm Park', fields: [{name: 'North'}]},
  };

  await client.post('/events', request);

  const {data} = await client.get('/events/event-9');
  expect(data).toMatchObject({...request, state: 'draft'});
});

test('Apply stores the games of the recorded dry run', async () => {
  const {client, eventPath} = await openEvent('draft');
  const {data: plan} = await client.post(`${eventPath}/dry-run`);

  await client.post(`${eventPath}/apply`, {planHash: plan.planHash});

  const {data: schedule} = await client.get(`${eventPath}/schedule`);
  expect(schedule.games).toHaveLength(9);
});

test('the recorded dry run is refused once the event has changed', async () => {
  const {client, eventPath} = await openEvent('draft');

  await client.post(`${eventPath}/fields`, {name: 'Field 3'});

  await expect(client.post(`${eventPath}/dry-run`)).rejects.toMatchObject(
    UNSUPPORTED,
  );
});

test('the recorded import adds its teams', async () => {
  const {client, eventPath} = await openEvent('draft');

  await client.post(`${eventPath}/import`, {
    text: DEMO_IMPORT_TEXT,
    createsPools: true,
  });

  const {data} = await client.get(eventPath);
  expect(data.teams.map(({name}) => name)).toContain('Otters');
});

test('an import of other text is refused', async () => {
  const {client, eventPath} = await openEvent('draft');

  await expect(
    client.post(`${eventPath}/import-preview`, {text: 'Lynx'}),
  ).rejects.toMatchObject(UNSUPPORTED);
});
