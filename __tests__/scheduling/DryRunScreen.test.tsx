import {screen, waitFor} from '@testing-library/react-native';

import {containerRef} from '../../src/navigation/containerRef';
import type {DryRunView, EventView} from '../../src/services/generated/api';
import {
  createEventView,
  createGameView,
  createServer,
  EVENT_ID,
} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';

const SECOND_GAME = createGameView({
  id: 'game-2',
  awayTeamId: 'bears',
  start: '2027-06-12T14:45:00Z',
});
const DRY_RUN: DryRunView = {
  planHash: 'hash-1',
  games: [createGameView(), SECOND_GAME],
  changedGameIds: ['game-1', 'game-2'],
  conflicts: [],
  summary: {
    unscheduledGameCount: 0,
    idleSlotCount: 0,
    averageDayHours: 2.08,
    longestDayHours: 3.25,
    lastGameEnd: '2027-06-12T16:15:00Z',
  },
  teamDays: [
    {
      teamId: 'hawks',
      date: '2027-06-12',
      gameIds: ['game-1', 'game-2'],
      hours: 3.25,
      idleSlotCount: 0,
      hasPossibleGames: false,
    },
  ],
};
const OVERFULL_DRY_RUN: DryRunView = {
  ...DRY_RUN,
  games: [createGameView(), {...SECOND_GAME, start: null, fieldId: null}],
  conflicts: [{kind: 'unscheduled_game', gameId: 'game-2'}],
  summary: {...DRY_RUN.summary, unscheduledGameCount: 1},
};
const REMEDY = {kind: 'set_day_end', dayEnd: '21:45'};

function createDryRunServer(dryRun = DRY_RUN, event: Partial<EventView> = {}) {
  const server = createServer({state: 'draft', gameCount: 0, ...event});
  server.setResponse('POST /events/:id/dry-run', dryRun);
  server.setResponse('POST /events/:id/apply', createEventView());
  server.setResponse('POST /events/:id/remedy-search', {remedies: [REMEDY]});
  server.setResponse('POST /events/:id/remedies', createEventView());
  server.setResponse('DELETE /events/:id/games', {});
  return server;
}

function renderDryRun(server = createDryRunServer()) {
  return renderApp(`/manage/${EVENT_ID}/dry-run`, {server, isSignedIn: true});
}

async function openConstraints() {
  await pressButton(/Field sizes, closures/);
  await screen.findByRole('heading', {name: 'Scheduling limits'});
}

test('summarizes the plan in the time zone of the venue', async () => {
  await renderDryRun();

  expect(await screen.findByText('All 2 games fit')).toBeOnTheScreen();
  expect(screen.getByText('2.1 h')).toBeOnTheScreen();
  expect(screen.getByText('11:15 AM')).toBeOnTheScreen();
});

test('Apply sends the hash of the plan on screen', async () => {
  const {server} = await renderDryRun();

  await pressButton('Apply 2 games');

  await screen.findByText('2 games are on the schedule');
  expect(server.findRequests('POST /events/:id/apply')[0]?.body).toEqual({
    planHash: 'hash-1',
  });
});

test('a stale plan is replaced by a new dry run', async () => {
  const {server} = await renderDryRun();
  await screen.findByText('All 2 games fit');
  server.setRefusal('POST /events/:id/apply', 409, {code: 'stale_plan'});
  server.setResponse('POST /events/:id/dry-run', OVERFULL_DRY_RUN);

  await pressButton('Apply 2 games');

  expect(await screen.findByText('1 game will not fit')).toBeOnTheScreen();
});

test('Apply asks first when games do not fit', async () => {
  const {server} = await renderDryRun(createDryRunServer(OVERFULL_DRY_RUN));

  await pressButton('Apply 2 games');

  expect(
    await screen.findByText(/1 game will read “Time to be announced”/),
  ).toBeOnTheScreen();
  expect(server.findRequests('POST /events/:id/apply')).toEqual([]);
});

test('a confirmed remedy is sent and the dry run repeats', async () => {
  const {server} = await renderDryRun(createDryRunServer(OVERFULL_DRY_RUN));
  await pressButton(/Finish by 9:45 PM/);
  server.setResponse('POST /events/:id/dry-run', DRY_RUN);

  await pressButton('Change and run again');

  expect(await screen.findByText('All 2 games fit')).toBeOnTheScreen();
  expect(server.findRequests('POST /events/:id/remedies')[0]?.body).toEqual(
    REMEDY,
  );
});

test('a conflict links to the setting that fixes it', async () => {
  await renderDryRun(
    createDryRunServer({
      ...DRY_RUN,
      conflicts: [
        {
          kind: 'excessive_hours',
          teamId: 'hawks',
          gameId: 'game-1',
          date: '2027-06-12',
          hours: 10.5,
        },
      ],
    }),
  );

  await pressButton(/Hawks: 10.5 hours on site/);
  await pressButton('Change dates, hours or fields');

  await waitFor(() =>
    expect(containerRef.getCurrentRoute()?.name).toBe('EventSetup'),
  );
});

test('the dry run repeats on return from a setting', async () => {
  const {server} = await renderDryRun(createDryRunServer(OVERFULL_DRY_RUN));
  await openConstraints();
  server.setResponse('POST /events/:id/dry-run', DRY_RUN);

  await pressButton('Back');

  expect(await screen.findByText('All 2 games fit')).toBeOnTheScreen();
});

test('a team row opens the games of that team', async () => {
  await renderDryRun();

  await pressButton(/Hawks/);

  expect(await screen.findByText('Sat 9:45 AM · Field 1')).toBeOnTheScreen();
});

test('after Publish only the added games are listed', async () => {
  await renderDryRun(
    createDryRunServer(
      {...DRY_RUN, changedGameIds: ['game-2']},
      {state: 'published', gameCount: 1},
    ),
  );

  expect(await screen.findByText('1 more game fits')).toBeOnTheScreen();
  expect(screen.getByText(/Bears vs Hawks/)).toBeOnTheScreen();
  expect(screen.queryByText(/Owls vs Hawks/)).toBeNull();
});

test('a draft with games can start over', async () => {
  const {server} = await renderDryRun(
    createDryRunServer({...DRY_RUN, changedGameIds: []}, {gameCount: 2}),
  );

  await pressButton(/Start over/);
  await pressButton('Discard games');

  await waitFor(() =>
    expect(server.findRequests('DELETE /events/:id/games')).toHaveLength(1),
  );
});

test('an event without games names the next step', async () => {
  await renderDryRun(
    createDryRunServer({...DRY_RUN, games: [], changedGameIds: []}),
  );

  expect(
    await screen.findByRole('button', {name: 'Set up divisions and pools'}),
  ).toBeOnTheScreen();
});

test('offline, the screen says that it needs a connection', async () => {
  const {setOnline} = await renderDryRun();
  await openConstraints();
  await setOnline(false);

  await pressButton('Back');

  expect(
    await screen.findByText('The dry run needs a connection'),
  ).toBeOnTheScreen();
});
