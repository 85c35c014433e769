import {fireEvent, screen} from '@testing-library/react-native';

import {createGameView, createServer, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {expectRoute, openDirectorScreen} from './directorRoutes';
import {createBracketGame, createServerWithGames} from './fixtures';

function createPostponedGame(awayTeamId: string, previousStart: string) {
  return createGameView({
    id: `game-${awayTeamId}`,
    awayTeamId,
    fieldId: null,
    start: null,
    previousStart,
  });
}

test('marks a game that was started offline as not sent', async () => {
  const {setOnline} = await openDirectorScreen('games');
  await screen.findByText('Hawks');
  await setOnline(false);
  await pressButton('Start: Owls vs Hawks');
  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
});

test('opens GameEdit with both selected games', async () => {
  await openDirectorScreen('games');
  await pressButton(/^Select/);
  fireEvent.press(await screen.findByRole('checkbox', {name: /Hawks/}));
  fireEvent.press(screen.getByRole('checkbox', {name: /Foxes/}));
  await pressButton('Move or swap');
  await expectRoute('GameEdit', {gameId: 'game-1', secondGameId: 'game-2'});
});

test('opens BracketSlotAssignment for a game with an unfilled slot', async () => {
  await openDirectorScreen(
    'games',
    createServerWithGames([createBracketGame({homeTeamId: null})]),
  );
  await pressButton('Choose teams: Foxes vs Winner of W1-1');
  await expectRoute('BracketSlotAssignment', {gameId: 'game-2'});
});

test('offers no score entry in a draft', async () => {
  await openDirectorScreen('games', createServer({state: 'draft'}));
  await screen.findByRole('button', {name: 'Move: Owls vs Hawks'});
  expect(screen.queryAllByRole('button', {name: /^Score/})).toEqual([]);
});

test('lists postponed games in their original order', async () => {
  const games = [
    createPostponedGame('foxes', '2027-06-12T16:30:00Z'),
    createPostponedGame('owls', '2027-06-12T13:00:00Z'),
  ];
  await openDirectorScreen('games', createServerWithGames(games));
  const [firstButton] = await screen.findAllByRole('button', {
    name: /^Set a time/,
  });
  expect(firstButton).toHaveAccessibleName('Set a time: Owls vs Hawks');
});

test('opens GameEdit to restore a cancelled game', async () => {
  await openDirectorScreen(
    'games',
    createServerWithGames([createGameView({status: 'cancelled'})]),
  );
  await pressButton(/^Put back on the schedule/);
  await expectRoute('GameEdit', {gameId: 'game-1'});
});

test.each(['edit', 'score'])(
  'the %s route of a deleted game leads to Games',
  async route => {
    await openDirectorScreen(`games/deleted/${route}`);

    await pressButton('See all games');

    await expectRoute('Games', {eventId: EVENT_ID});
  },
);
