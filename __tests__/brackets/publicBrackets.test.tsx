import {fireEvent, screen} from '@testing-library/react-native';

import type {BracketGameView} from '../../src/services/generated/api';
import {EVENT_CODE} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';
import {
  createBracketServer,
  createBracketsView,
  createSlot,
  FINAL,
  SEMIFINAL,
} from './bracketFixtures';

const BRACKETS_PATH = `/e/${EVENT_CODE}/brackets`;

test('acceptance check 3: a slot without a result names its source game', async () => {
  await renderApp(BRACKETS_PATH, {server: createBracketServer()});

  expect(await screen.findByText('Winner of W1-3')).toBeOnTheScreen();
});

test('a game shows its time and field', async () => {
  await renderApp(BRACKETS_PATH, {server: createBracketServer()});

  expect(await screen.findByText('Sat 10:00 AM · Field 2')).toBeOnTheScreen();
});

test('a team can be followed from its bracket row', async () => {
  await renderApp(BRACKETS_PATH, {server: createBracketServer()});

  await pressButton('Follow Foxes');

  expect(
    await screen.findByRole('button', {name: 'Stop following Foxes'}),
  ).toBeOnTheScreen();
});

test('a slot without a team has no Follow button', async () => {
  await renderApp(BRACKETS_PATH, {server: createBracketServer()});

  expect(await screen.findAllByRole('button', {name: /^Follow/})).toHaveLength(
    3,
  );
});

test('a home team from the lower row stays beside its source game', async () => {
  const otherSemifinal = {...SEMIFINAL, id: 'other', label: 'W1-4'};
  const final: BracketGameView = {
    ...FINAL,
    awayTeamId: 'foxes',
    homeSlot: {
      ...createSlot({kind: 'winner_of', gameId: otherSemifinal.id}),
      isSwapped: true,
    },
  };
  const games = [SEMIFINAL, otherSemifinal, final];
  await renderApp(BRACKETS_PATH, {
    server: createBracketServer(createBracketsView({games})),
  });

  const labels = await screen.findAllByText(/^W1-/);
  const teamRows = screen.getAllByText(/^(Hawks|Foxes)$/);
  expect(labels.at(-1)).toHaveTextContent('W1-4');
  expect(teamRows.at(-1)).toHaveTextContent('Hawks');
});

test('a round that both teams of a game skip shows their byes', async () => {
  const opener = {...SEMIFINAL, id: 'opener', label: 'W1-1'};
  const semifinalAfterByes = {...SEMIFINAL, id: 'after-byes', label: 'W2-1'};
  const semifinal = {
    ...SEMIFINAL,
    label: 'W2-2',
    awaySlot: createSlot({kind: 'winner_of', gameId: opener.id}),
  };
  const final = {
    ...FINAL,
    label: 'W3-1',
    homeSlot: createSlot({kind: 'winner_of', gameId: semifinalAfterByes.id}),
  };
  const games = [opener, semifinalAfterByes, semifinal, final];
  await renderApp(BRACKETS_PATH, {
    server: createBracketServer(createBracketsView({games})),
  });

  expect(await screen.findByText(/go straight to/)).toHaveTextContent(
    'Two teams go straight to W2-1.',
  );
});

test('a tier without games says that it is not drawn', async () => {
  const server = createBracketServer(createBracketsView({games: []}));
  await renderApp(BRACKETS_PATH, {server});

  expect(await screen.findByText(/hasn’t been drawn/)).toBeOnTheScreen();
});

test('a division without tiers offers the standings', async () => {
  const server = createBracketServer(undefined, {tiers: []});
  await renderApp(BRACKETS_PATH, {server});

  expect(
    await screen.findByRole('button', {name: 'See the standings'}),
  ).toBeOnTheScreen();
});

test('a champion can be shared before the event is closed', async () => {
  const server = createBracketServer(
    createBracketsView({championTeamIds: ['hawks']}),
  );
  const {services} = await renderApp(BRACKETS_PATH, {server});

  await pressButton('Share the 12U Gold champions');

  expect(services.shareLink).toHaveBeenCalledWith({
    title: 'Hawks: 12U Gold champions at Lakeside Summer Slam',
    url: `https://homestand.example/e/${EVENT_CODE}/teams/hawks`,
  });
});

test('a deep bracket hides a finished round until its chip is pressed', async () => {
  const games = [1, 2, 3, 4].map((round): BracketGameView => ({
    ...FINAL,
    id: `round-${round}`,
    label: `W${round}-1`,
    status: round === 1 ? 'final' : 'scheduled',
    bracketPosition: {
      section: round === 4 ? 'final' : 'winners',
      round,
      number: 1,
    },
    awaySource: '',
    awaySlot: createSlot({kind: 'winner_of', gameId: `round-${round - 1}`}),
  }));
  await renderApp(BRACKETS_PATH, {
    server: createBracketServer(createBracketsView({games})),
  });
  await screen.findByText('W2-1');
  expect(screen.queryByText(/^W1-1/)).toBeNull();

  fireEvent.press(screen.getByText('Round 1'));

  expect(screen.getByText(/^W1-1/)).toBeOnTheScreen();
});
