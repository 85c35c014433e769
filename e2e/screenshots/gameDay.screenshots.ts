import {createEvent} from '../../dev/demo/createEvent';
import type {DirectorClient} from '../../dev/demo/DirectorClient';
import {fetchGames, findGame, postResults} from '../../dev/demo/playGames';
import {captureLoadingAndError, captureWithText} from '../support/captureScene';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {loadPrintout} from '../support/printouts';
import {fetchSlip, fillRuns} from '../support/slips';

const LONG_NAME = 'Northwest Williamson County Thunderbolts';

/** Has a coin flip that blocks a bracket game, two unconfirmed scores and a live game. */
async function createGameDayEvent(director: DirectorClient) {
  const event = await createEvent(director, {
    fieldCount: 3,
    divisions: [
      {
        name: '10U',
        pools: [['Thunder', 'Mavericks']],
        tiers: [{name: 'Gold', poolRanks: [1, 2]}],
      },
      {
        name: '12U',
        pools: [['Prairie Fire', 'Blue Sox', 'West Wind', LONG_NAME]],
      },
    ],
  });
  await postResults(director, event, [{Thunder: 4, Mavericks: 4}]);
  const games = (await fetchGames(director, event)).filter(
    game => game.divisionId === event.divisions[1].id,
  );
  for (const [index, game] of games.slice(0, 3).entries()) {
    const fieldIndex = event.venue.fields.findIndex(
      ({id}) => id === game.fieldId,
    );
    const {token} = await fetchSlip(director, event, fieldIndex);
    await director.http.post(`/slips/${token}/scores`, {
      gameId: game.id,
      homeRuns: 6 * index,
      awayRuns: 5,
      isFinal: index < 2,
    });
  }
  return event;
}

test('Games', async ({directorPage: page, director}) => {
  const event = await createGameDayEvent(director);
  await page.goto(`/manage/${event.id}/games`);
  await captureWithText(page, 'Division', 'games/full');

  await page.context().setOffline(true);
  await pressButton(page, /^Start:/);
  await captureWithText(page, 'Not sent yet', 'games/queued');

  await pressButton(page, 'Select');
  await page
    .getByRole('checkbox', {name: /Pool A/})
    .last()
    .click();
  await captureScreen(page, 'games/selection');
});

test('Games after rain', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {
    startDayOffset: 1,
    divisions: [{name: '12U', pools: [['Blue Sox', 'West Wind', LONG_NAME]]}],
  });
  const [first, ...laterGames] = await fetchGames(director, event);
  await director.http.post(`/games/${first.id}/cancel`, {});
  for (const game of laterGames) {
    await director.http.post(`/games/${game.id}/postpone`, {});
  }
  await page.goto(`/manage/${event.id}/games`);
  await captureWithText(page, 'Postponed', 'games/postponed');
  await page.goto(`/manage/${event.id}/games/${first.id}/score`);
  await captureWithText(page, 'is cancelled', 'score-entry/unavailable');
});

test('Waiting on you', async ({directorPage: page, director}) => {
  const event = await createGameDayEvent(director);
  await page.goto(`/manage/${event.id}/close`);
  await captureWithText(page, 'aren’t confirmed', 'close/unconfirmed');
  await pressButton(page, 'Review');
  await captureWithText(page, 'Coin flip needed', 'reviews/full');

  await page.route('**/confirm', route =>
    route.continue({postData: {homeRuns: 5, awayRuns: 6}}),
  );
  await pressButton(page, /^Confirm:/);
  await captureWithText(page, 'Look again', 'reviews/refused');

  await pressButton(page, 'Look again');
  await page.context().setOffline(true);
  await pressButton(page, /^Confirm:/);
  await captureWithText(page, 'Offline', 'reviews/queued');
});

test('Field slips', async ({
  directorPage: page,
  page: printoutPage,
  director,
}) => {
  const event = await createGameDayEvent(director);
  await page.goto(`/manage/${event.id}/slips`);
  await captureWithText(page, 'Print all', 'field-slips/full');

  await pressButton(page, 'Print: Field 1');
  await loadPrintout(page, printoutPage);
  await printoutPage.screenshot({path: 'screenshots/field-slips/printout.png'});

  await pressButton(page, 'Show the slip for Field 1');
  await captureWithText(page, 'Print this slip', 'field-slips/code');

  await page.keyboard.press('Escape');
  await page.context().setOffline(true);
  await pressButton(page, 'Rotate: Field 1');
  await pressButton(page, 'Rotate slip');
  await captureWithText(
    page,
    'needs a connection',
    'field-slips/rotate-offline',
  );
});

test('score entry', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {
    divisions: [
      {
        name: '12U',
        pools: [['Blue Sox', LONG_NAME]],
        tiebreakerSetId: 'little_league_baseball_2002',
      },
    ],
  });
  const [game] = await fetchGames(director, event);
  await page.goto(`/manage/${event.id}/games/${game.id}/score`);
  await fillRuns(page, {'Blue Sox': 100});
  await pressButton(page, 'Save final score');
  await captureWithText(page, 'Enter runs from', 'score-entry/invalid');

  await pressButton(page, 'Record a forfeit');
  await captureWithText(page, 'Which team forfeits?', 'score-entry/forfeit');
});

test('correction', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {
    divisions: [
      {
        name: '12U',
        pools: [
          ['River Hawks', 'Iron Owls'],
          ['Red Foxes', 'Blue Sox'],
        ],
        tiers: [{name: 'Gold', poolRanks: [1, 2]}],
      },
    ],
  });
  const poolGame = await findGame(director, event, [
    'River Hawks',
    'Iron Owls',
  ]);
  await postResults(director, event, [
    {'River Hawks': 6, 'Iron Owls': 4},
    {'Red Foxes': 2, 'Blue Sox': 1},
  ]);
  const semifinal = await findGame(director, event, [
    'River Hawks',
    'Blue Sox',
  ]);
  await director.http.post(`/games/${semifinal.id}/start`);
  await page.goto(`/manage/${event.id}/games/${poolGame.id}/score`);
  await fillRuns(page, {'River Hawks': 4, 'Iron Owls': 6});
  await captureScreen(page, 'score-entry/full');

  await pressButton(page, 'Save final score');
  await captureWithText(page, 'Keep as played', 'score-entry/correction');
});

for (const {name, path, view} of [
  {name: 'games', path: 'games', view: 'schedule'},
  {name: 'reviews', path: 'reviews', view: 'pending-reviews'},
  {name: 'field-slips', path: 'slips', view: 'slips'},
  {name: 'announcements', path: 'announcements', view: '*announcements'},
]) {
  test(`${name} of a new draft`, async ({directorPage: page, director}) => {
    const event = await createEvent(director, {
      divisions: [],
      lastStep: 'teams',
    });
    await captureLoadingAndError(
      page,
      `/manage/${event.id}/${path}`,
      `**/api/**/${view}`,
      name,
    );
    await pressButton(page, 'Try again');
    await captureScreen(page, `${name}/draft`);
  });
}
