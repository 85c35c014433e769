import {act, screen, waitFor} from '@testing-library/react-native';

import {createGameView, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {expectRoute, openDirectorScreen} from './directorRoutes';
import {createBracketGame, createServerWithGames} from './fixtures';

const game = createGameView({
  status: 'final_unconfirmed',
  homeRuns: 5,
  awayRuns: 3,
  scoreBy: 'slip',
});
const scoreReview = {kind: 'score', game, blockedGame: null};

function openReviews(reviews: object[]) {
  return openDirectorScreen(
    'reviews',
    createServerWithGames(
      [game],
      {},
      {'pending-reviews': {revision: 1, reviews}},
    ),
  );
}

test('confirms the score that is shown', async () => {
  const {server} = await openReviews([scoreReview]);
  await pressButton('Confirm: Owls 3, Hawks 5');
  await waitFor(() =>
    expect(server.findRequests('POST /games/:id/confirm')[0].body).toEqual({
      homeRuns: 5,
      awayRuns: 3,
    }),
  );
});

test('removes a score that was confirmed offline', async () => {
  const {setOnline} = await openReviews([scoreReview]);
  await screen.findByText('Hawks');
  await setOnline(false);
  await pressButton(/^Confirm/);
  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('shows both scores when a confirmation is stale', async () => {
  const {server} = await openReviews([scoreReview]);
  server.setRefusal('POST /games/:id/confirm', 409, {
    code: 'stale_score',
    gameId: game.id,
    expected: {homeRuns: 5, awayRuns: 3},
    actual: {homeRuns: 3, awayRuns: 5},
  });
  await pressButton(/^Confirm/);
  expect(
    await screen.findByText(
      /You saw Owls 3, Hawks 5. It is now Owls 5, Hawks 3./,
    ),
  ).toBeOnTheScreen();
});

test('shows a score that arrives while the screen is open', async () => {
  const {server} = await openReviews([]);
  await screen.findByText('You’re all caught up');
  act(() =>
    server.setEventView(EVENT_ID, 'pending-reviews', {
      revision: 2,
      reviews: [scoreReview],
    }),
  );
  expect(await screen.findByText('1 score from an umpire')).toBeOnTheScreen();
});

test('names the bracket game that a score blocks', async () => {
  await openReviews([{...scoreReview, blockedGame: createBracketGame()}]);
  expect(
    await screen.findByText('Needed for 12U Gold W2-1 · Sat 2:00 PM'),
  ).toBeOnTheScreen();
});

test('opens Rulings for a pending coin flip', async () => {
  const ruling = {
    divisionId: 'division-1',
    poolId: 'pool-a',
    criterion: 'coin_flip',
    teamIds: ['hawks', 'owls'],
  };
  await openReviews([{kind: 'ruling', ruling, blockedGame: null}]);
  await pressButton('Settle the tie: 12U Pool A');
  await expectRoute('Rulings', {divisionId: 'division-1'});
});
