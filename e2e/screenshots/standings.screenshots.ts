import {createEvent} from '../../dev/demo/createEvent';
import type {DirectorClient} from '../../dev/demo/DirectorClient';
import {postResults} from '../../dev/demo/playGames';
import {
  captureLoadingAndError,
  captureSheet,
  captureWithText,
} from '../support/captureScene';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {pressButton} from '../support/pressButton';

const LONG_NAME = 'Northwest Williamson County Thunderbolts';
const STANDINGS_URL = '**/api/v1/events/*/standings';

/** Pool A has a three-way tie, Pool B has a game left, and no score separates Pool C. */
async function createTiedEvent(
  director: DirectorClient,
  tiebreakerSetId = 'little_league_baseball_2002',
) {
  const event = await createEvent(director, {
    fieldCount: 4,
    divisions: [
      {
        name: '12U',
        tiebreakerSetId,
        pools: [
          ['River Hawks', 'Blue Sox', 'Prairie Fire', 'North Stars'],
          [LONG_NAME, 'Lake Storm', 'Iron Owls'],
          ['Red Foxes', 'Thunderbirds', 'Sand Cranes'],
        ],
        tiers: [{name: 'Gold', poolRanks: [1, 2]}],
      },
      {name: '14U', pools: []},
    ],
  });
  await postResults(director, event, [
    {'River Hawks': 7, 'Blue Sox': 3},
    {'Blue Sox': 6, 'Prairie Fire': 5},
    {'Prairie Fire': 5, 'River Hawks': 4},
    {'River Hawks': 6, 'North Stars': 1},
    {'Blue Sox': 9, 'North Stars': 2},
    {'Prairie Fire': 10, 'North Stars': 2},
    {[LONG_NAME]: 5, 'Lake Storm': 2},
    {'Lake Storm': 4, 'Iron Owls': 1},
    {'Red Foxes': 1, Thunderbirds: 0},
    {Thunderbirds: 1, 'Sand Cranes': 0},
    {'Sand Cranes': 1, 'Red Foxes': 0},
  ]);
  return event;
}

test('standings', async ({page, director}) => {
  const event = await createTiedEvent(director);
  await page.goto(`/e/${event.code}/standings`);
  await captureWithText(page, 'Pool A', 'standings/full');
  await page.getByText('Rules sheet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'standings/coin-flip-needed');
  await page.getByRole('radio', {name: '14U'}).click();
  await captureScreen(page, 'standings/empty');
  await page.getByRole('radio', {name: '12U'}).click();
  await page.context().setOffline(true);
  await captureScreen(page, 'standings/offline');
  await page.context().setOffline(false);
  await page.getByRole('button', {name: /tie for Blue Sox/}).click();
  await captureWithText(
    page,
    'Why Blue Sox are 2nd',
    'standings/tiebreaker-sheet',
  );
});

test('standings before they load', async ({page, director}) => {
  const event = await createTiedEvent(director);
  await captureLoadingAndError(
    page,
    `/e/${event.code}/standings`,
    STANDINGS_URL,
    'standings',
  );
});

test('what if', async ({page, director}) => {
  const event = await createTiedEvent(director);
  await page.goto(`/e/${event.code}/what-if/${event.pools[0]?.id}`);
  await captureWithText(page, 'No games left', 'what-if/empty');
  await page.goto(`/e/${event.code}/what-if/${event.pools[1]?.id}`);
  await captureWithText(page, 'Pick a winner', 'what-if/start');
  await page.getByRole('radio', {name: 'Iron Owls'}).click();
  await captureWithText(page, 'Imagined', 'what-if/scores');
  await page.getByText('Would not make a bracket').scrollIntoViewIfNeeded();
  await captureScreen(page, 'what-if/result');
  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Increase Iron Owls runs'}).click();
  await page.getByRole('button', {name: 'Try again'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'what-if/offline');
});

test('rulings', async ({directorPage: page, director}) => {
  const event = await createTiedEvent(director, 'usssa_baseball_2026');
  await page.goto(`/manage/${event.id}/rulings`);
  await captureWithText(page, 'Flip for me', 'rulings/pending');
  await captureSheet(page, ['Sanctioning points'], 'rulings/order');
  await pressButton(page, 'Flip for me');
  await captureWithText(page, 'Let Homestand flip?', 'rulings/confirm-flip');
  await pressButton(page, 'Flip now');
  await captureWithText(page, 'Flipped by Homestand', 'rulings/settled');

  await page.goto(`/e/${event.code}/standings`);
  await captureSheet(page, [/tie for Red Foxes/], 'standings/coin-flip-sheet');
});

test('no rulings', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {divisions: [], lastStep: 'teams'});
  await captureLoadingAndError(
    page,
    `/manage/${event.id}/rulings`,
    '**/api/v1/events/*/rulings',
    'rulings',
  );
  await page.reload();
  await captureWithText(page, 'No ties to settle', 'rulings/empty');
});
