import {createEvent} from '../../dev/demo/createEvent';
import {fetchGames} from '../../dev/demo/playGames';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';
import {fetchSlip, fillRuns, sendFinalScore} from '../support/slips';

const LONG_NAMES = [
  'Northwest Williamson County Thunderbolts',
  'Hill Country Lady Rattlers Elite Premier',
];

test('slip page through one game', async ({page, director}) => {
  const event = await createEvent(director, {
    fieldCount: 1,
    divisions: [
      {
        name: '12U',
        pools: [['Lake Storm', 'Red Foxes', 'Iron Owls']],
        tiers: [{name: 'Gold', poolRanks: [1, 2]}],
      },
    ],
  });
  const [firstGame, secondGame] = await fetchGames(director, event);
  await director.http.put(`/games/${firstGame.id}/score`, {
    homeRuns: 2,
    awayRuns: 8,
  });
  const pressButton = (name: string) =>
    page.getByRole('button', {name}).first().click();

  await page.goto((await fetchSlip(director, event)).url);
  await expect(page.getByText('Start game')).toBeVisible();
  await captureScreen(page, 'slip/scheduled');

  await pressButton('Add a run');
  await pressButton('Update live score');
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
  await captureScreen(page, 'slip/live');

  await failRequests(page, '**/scores');
  await pressButton('Submit final score');
  await captureScreen(page, 'slip/final-dialog');

  await pressButton('Send final score');
  await captureScreen(page, 'slip/unsent');

  await director.http.put(`/games/${secondGame.id}/score`, {
    homeRuns: 4,
    awayRuns: 1,
  });
  await page.unroute('**/scores');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'slip/refused');
});

test('slip page with long names and innings', async ({page, director}) => {
  const event = await createEvent(director, {
    fieldCount: 1,
    divisions: [
      {
        name: '12U',
        pools: [LONG_NAMES],
        tiebreakerSetId: 'little_league_baseball_2002',
      },
    ],
  });
  await page.goto((await fetchSlip(director, event)).url);
  await fillRuns(page, {[LONG_NAMES[0]]: 12, [LONG_NAMES[1]]: 100});
  await page.getByRole('button', {name: 'Submit final score'}).click();
  await captureScreen(page, 'slip/long-names');

  await fillRuns(page, {[LONG_NAMES[1]]: 10});
  await page.getByRole('button', {name: 'Submit final score'}).click();
  await captureScreen(page, 'slip/innings');
});

test('slip page with a score that cannot be sent', async ({page, director}) => {
  const event = await createEvent(director, {
    divisions: [{name: '12U', pools: [['Lake Storm', 'Red Foxes']]}],
  });
  const slip = await fetchSlip(director, event);
  await page.goto(slip.url);
  await sendFinalScore(page, {'Lake Storm': 5, 'Red Foxes': 3});
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
  await captureScreen(page, 'slip/sent');

  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Correct this score'}).click();
  await fillRuns(page, {'Lake Storm': 6});
  await captureScreen(page, 'slip/offline-correction');

  await sendFinalScore(page, {'Lake Storm': 6});
  await director.http.post(`/fields/${slip.fieldId}/slip-rotations`);
  await page.context().setOffline(false);
  await expect(page.getByText('This slip is no longer valid.')).toBeVisible();
  await captureScreen(page, 'slip/rotated');

  await page.goto((await fetchSlip(director, event, 1)).url);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'slip/other-field');
});

test('slip page without games', async ({page, director}) => {
  const event = await createEvent(director, {
    startDayOffset: 3,
    divisions: [{name: '12U', pools: [['Hawks', 'Owls']]}],
  });
  const {url} = await fetchSlip(director, event);

  await stallRequests(page, '**/slips/*');
  await page.goto(url);
  await captureScreen(page, 'slip/loading');

  await failRequests(page, '**/slips/*');
  await page.reload();
  await captureScreen(page, 'slip/error');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('No games on this field today')).toBeVisible();
  await captureScreen(page, 'slip/empty');

  await page.goto('/s/invalid');
  await expect(page.getByText('This slip is no longer valid.')).toBeVisible();
  await captureScreen(page, 'slip/invalid');
});
