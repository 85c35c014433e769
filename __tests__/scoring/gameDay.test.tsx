import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {containerRef} from '../../src/navigation/containerRef';
import {
  createEventView,
  createGameView,
  createServer,
  EVENT_ID,
} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';
import {createBracketGame, createServerWithGames} from './fixtures';

function openScreen(path: string, server = createServer()) {
  return renderApp(`/manage/${EVENT_ID}/${path}`, {server, isSignedIn: true});
}

async function expectRoute(name: string, params: object) {
  await waitFor(() =>
    expect(containerRef.getCurrentRoute()).toMatchObject({name, params}),
  );
}

describe('Games', () => {
  test('marks a game that was started offline as not sent', async () => {
    const {setOnline} = await openScreen('games');
    await screen.findByText('Hawks');
    await setOnline(false);
    await pressButton('Start: Owls vs Hawks');
    expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  });

  test('opens GameEdit with both selected games', async () => {
    await openScreen('games');
    await pressButton(/^Select/);
    fireEvent.press(await screen.findByRole('checkbox', {name: /Hawks/}));
    fireEvent.press(screen.getByRole('checkbox', {name: /Foxes/}));
    await pressButton('Move or swap');
    await expectRoute('GameEdit', {gameId: 'game-1', secondGameId: 'game-2'});
  });

  test('opens BracketSlotAssignment for a game with an unfilled slot', async () => {
    await openScreen(
      'games',
      createServerWithGames([createBracketGame({homeTeamId: null})]),
    );
    await pressButton('Choose teams: Foxes vs Winner of W1-1');
    await expectRoute('BracketSlotAssignment', {gameId: 'game-2'});
  });

  test('offers no score entry in a draft', async () => {
    await openScreen('games', createServer({state: 'draft'}));
    await screen.findByRole('button', {name: 'Move: Owls vs Hawks'});
    expect(screen.queryAllByRole('button', {name: /^Score/})).toEqual([]);
  });
});

describe('Waiting on you', () => {
  const game = createGameView({
    status: 'final_unconfirmed',
    homeRuns: 5,
    awayRuns: 3,
    scoreBy: 'slip',
  });
  const scoreReview = {kind: 'score', game, blockedGame: null};

  function openReviews(reviews: object[]) {
    return openScreen(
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
    await pressButton('Break the tie: 12U Pool A');
    await expectRoute('Rulings', {divisionId: 'division-1'});
  });
});

describe('Field slips', () => {
  function createSlip(fieldId: string, token: string) {
    return {
      fieldId,
      token,
      url: `https://homestand.example/s/${token}`,
      active: true,
    };
  }

  function openSlips(eventOverrides = {}) {
    const slips = [
      createSlip('field-1', 'first.token'),
      createSlip('field-2', 'second.token'),
    ];
    return openScreen(
      'slips',
      createServer(eventOverrides, {slips: {revision: 1, slips}}),
    );
  }

  function findPrintedHtml(services) {
    return waitFor(() => services.printHtml.mock.calls[0][0]);
  }

  test('prints only the chosen slip, with its address', async () => {
    const {services} = await openSlips();
    await pressButton('Print: Field 2');
    const html = await findPrintedHtml(services);
    expect(html).toContain('second.token');
    expect(html).not.toContain('first.token');
  });

  test('prints a field name that contains HTML as text', async () => {
    const venue = {
      ...createEventView().venue,
      fields: [{id: 'field-1', name: '<b>East</b>'}],
    };
    const {services} = await openSlips({venue});
    await pressButton('Print all 2 slips');
    expect(await findPrintedHtml(services)).toContain(
      '&lt;b&gt;East&lt;/b&gt;',
    );
  });

  test('prints the new slip after a rotation', async () => {
    const {server, services} = await openSlips();
    server.setResponse(
      'POST /fields/:id/slip-rotations',
      createSlip('field-1', 'new.token'),
    );
    await pressButton('Rotate: Field 1');
    await pressButton('Rotate slip');
    await screen.findByText(/Field 1 has a new slip/);
    await pressButton('Print: Field 1');
    expect(await findPrintedHtml(services)).toContain('new.token');
  });

  test('says that a rotation needs a connection', async () => {
    const {setOnline} = await openSlips();
    await pressButton('Rotate: Field 1');
    await setOnline(false);
    await pressButton('Rotate slip');
    expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  });

  test('shows no slip for a complete event', async () => {
    await openSlips({state: 'complete'});
    expect(
      await screen.findByText('These slips have expired'),
    ).toBeOnTheScreen();
  });
});
