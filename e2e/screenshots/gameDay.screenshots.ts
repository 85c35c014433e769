import type {Page} from '@playwright/test';

import {createEvent} from '../../dev/demo/createEvent';
import type {DirectorClient} from '../../dev/demo/DirectorClient';
import {fetchGames, findGame, postResults} from '../../dev/demo/playGames';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';
import {loadPrintout} from '../support/printouts';
import {fetchSlip, fillRuns} from '../support/slips';
import {doubleTextSize} from '../support/textSize';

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

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name}).last().click();
}

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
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

test('Waiting on you', async ({directorPage: page, director}) => {
  const event = await createGameDayEvent(director);
  await page.goto(`/manage/${event.id}/reviews`);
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

test('game day screens with large text', async ({
  directorPage: page,
  director,
}) => {
  const event = await createGameDayEvent(director);
  const game = await findGame(director, event, ['Blue Sox', LONG_NAME]);
  for (const [name, path, text] of [
    ['games', 'games', 'Division'],
    ['reviews', 'reviews', 'Coin flip needed'],
    ['field-slips', 'slips', 'Print all'],
    ['score-entry', `games/${game.id}/score`, 'Save final score'],
  ]) {
    await page.goto(`/manage/${event.id}/${path}`);
    await doubleTextSize(page);
    await captureWithText(page, text, `${name}/large-text`);
  }
});

for (const {name, path, view} of [
  {name: 'games', path: 'games', view: 'schedule'},
  {name: 'reviews', path: 'reviews', view: 'pending-reviews'},
  {name: 'field-slips', path: 'slips', view: 'slips'},
]) {
  test(`${name} of a new draft`, async ({directorPage: page, director}) => {
    const event = await createEvent(director, {
      divisions: [],
      lastStep: 'teams',
    });
    await stallRequests(page, `**/api/**/${view}`);
    await page.goto(`/manage/${event.id}/${path}`);
    await expect(page.getByLabel('Loading').last()).toBeVisible();
    await captureScreen(page, `${name}/loading`);

    await failRequests(page, `**/api/**/${view}`);
    await page.reload();
    await captureWithText(page, 'This didn’t load', `${name}/error`);

    await page.unrouteAll();
    await pressButton(page, 'Try again');
    await captureScreen(page, `${name}/draft`);
  });
}
