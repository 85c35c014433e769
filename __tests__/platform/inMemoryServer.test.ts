import {DEMO_DIRECTOR_EMAIL} from '../../dev/demo/DirectorClient';
import {createServerClient} from '../support/createServerClient';
import {createServer, EVENT_CODE, EVENT_ID} from '../support/fixtures';

describe('a draft', () => {
  const server = createServer({state: 'draft'});

  test.each([
    [`/events/${EVENT_ID}/schedule`, undefined],
    [`/event-codes/${EVENT_CODE}`, undefined],
    [`/events/${EVENT_ID}`, 'other@example.com'],
  ])('is not found at %s by director %s', async (path, email) => {
    await expect(
      createServerClient(server, email).get(path),
    ).rejects.toMatchObject({
      response: {status: 404},
    });
  });

  test('is absent from its owner’s search', async () => {
    const client = createServerClient(server, DEMO_DIRECTOR_EMAIL);

    const {data} = await client.get('/events', {params: {q: EVENT_CODE}});

    expect(data.events).toEqual([]);
  });
});

test('a move appears in the schedule, in order of start', async () => {
  const client = createServerClient(createServer(), DEMO_DIRECTOR_EMAIL);
  const timeSlot = {fieldId: 'field-2', start: '2027-06-12T17:00:00Z'};

  await client.post(`/events/${EVENT_ID}/moves`, {
    moves: [{gameId: 'game-1', ...timeSlot}],
  });

  const {data} = await client.get(`/events/${EVENT_ID}/schedule`);
  expect(data.games).toMatchObject([
    {id: 'game-2'},
    {id: 'game-1', ...timeSlot},
  ]);
});
