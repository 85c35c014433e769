import {createEvent} from '../../dev/demo/createEvent';
import {fetchGames} from '../../dev/demo/playGames';
import {
  createEventBeforeFinal,
  DOUBLE_ELIMINATION_DIVISION,
} from '../support/bracketEvents';
import {
  captureFromText,
  captureLoadingAndError,
  captureWithText,
} from '../support/captureScene';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {pressButton} from '../support/pressButton';

test('tier editor', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {
    divisions: [{...DOUBLE_ELIMINATION_DIVISION, tiers: []}],
    lastStep: 'teams',
  });
  await page.goto(`/manage/${event.id}/brackets`);
  await captureWithText(page, 'No brackets in', 'tiers/empty');
  await pressButton(page, 'Add a bracket');
  await captureWithText(page, 'Bracket name', 'tiers/editor');
  await captureFromText(page, /^Preview$/, 'tiers/preview');
  await pressButton(page, 'Save bracket');
  await pressButton(page, 'Add a bracket');
  await page.getByRole('checkbox', {name: '2nd place'}).click();
  await pressButton(page, 'Save bracket');
  await captureWithText(page, 'No games yet', 'tiers/overlap');
  await pressButton(page, 'Options for Silver');
  await captureWithText(page, 'Move up', 'tiers/menu');
  await pressButton(page, 'Delete bracket');
  await captureWithText(page, 'Delete Silver?', 'tiers/delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Options for Silver');
  await pressButton(page, 'Edit bracket');
  await pressButton(page, 'Teams come from');
  await page.getByRole('radio', {name: 'Your own seeding'}).click();
  await captureScreen(page, 'tiers/seed-order');
  await pressButton(page, 'Teams come from');
  await page.getByRole('radio', {name: 'Overall record'}).click();
  await page.getByLabel('Bracket name').fill('Gold');
  await pressButton(page, 'Save bracket');
  await captureWithText(page, 'already in use', 'tiers/refused');
});

test('slot assignment', async ({directorPage: page, director}) => {
  const event = await createEventBeforeFinal(director);
  const games = await fetchGames(director, event);
  const semifinal = games.find(game => game.label === 'W1-1')!;
  const final = games.find(game => game.label === 'W2-1')!;

  await page.goto(`/manage/${event.id}/brackets`);
  await pressButton(page, /Gold W2-1/);
  await captureWithText(page, 'Away team', 'tiers/assignment');
  await director.http.post(`/games/${final.id}/start`, {});
  await director.http.put(`/games/${semifinal.id}/score`, {
    homeRuns: semifinal.awayRuns,
    awayRuns: semifinal.homeRuns,
    correctionPolicy: 'keep_as_played',
  });
  await captureWithText(page, 'Kept as played', 'tiers/kept-as-played');
  await pressButton(page, 'Back');
  await captureWithText(page, 'Not taken from the results', 'tiers/full');

  await page.goto(`/manage/${event.id}/games/${event.id}/teams`);
  await captureWithText(page, 'no longer exists', 'tiers/missing-game');
});

test('tiers without a division', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {divisions: [], lastStep: 'teams'});
  await captureLoadingAndError(
    page,
    `/manage/${event.id}/brackets`,
    '**/api/v1/events/*/brackets',
    'tiers',
  );
  await page.reload();
  await captureWithText(page, 'Add a division first', 'tiers/no-division');
});
