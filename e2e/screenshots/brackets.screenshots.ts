import type {Page} from '@playwright/test';

import {createEvent} from '../../dev/demo/createEvent';
import {createBracketDayEvent} from '../../dev/demo/demoEvents';
import {fetchGames, playGames} from '../../dev/demo/playGames';
import {
  DOUBLE_ELIMINATION_DIVISION,
  SIXTY_FOUR_TEAM_DIVISION,
} from '../support/bracketEvents';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';

const BRACKETS_URL = '**/api/v1/events/*/brackets';

/** Waits for `text` and scrolls it into view first. */
async function captureAt(page: Page, text: string, name: string) {
  await page
    .getByText(text)
    .filter({visible: true})
    .first()
    .evaluate(element => element.scrollIntoView({block: 'nearest'}));
  await captureScreen(page, name);
}

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name}).click();
}

test('public brackets', async ({page, director}) => {
  const event = await createBracketDayEvent(director);
  await page.goto(`/e/${event.code}/standings`);
  await page.getByRole('radio', {name: '12U'}).click();
  await page.getByLabel('Follow River Hawks').click();
  await page.getByRole('tab', {name: 'Brackets'}).click();
  await captureAt(page, 'Gold', 'brackets/full');
  await page.getByRole('radio', {name: '10U'}).click();
  await page.context().setOffline(true);
  await captureAt(page, 'Offline', 'brackets/offline');
});

test('public brackets without games', async ({page, director}) => {
  const event = await createEvent(director, {
    divisions: [{name: '12U', pools: [['Hawks', 'Owls']]}],
  });
  await stallRequests(page, BRACKETS_URL);
  await page.goto(`/e/${event.code}/brackets`);
  await captureAt(page, event.name, 'brackets/loading');
  await failRequests(page, BRACKETS_URL);
  await page.reload();
  await captureAt(page, 'This didn’t load', 'brackets/error');
  await page.unrouteAll();
  await page.reload();
  await captureAt(page, 'No brackets here', 'brackets/empty');
});

test('large brackets', async ({page, director}) => {
  const event = await createEvent(director, {
    dayCount: 3,
    fieldCount: 8,
    divisions: [SIXTY_FOUR_TEAM_DIVISION, DOUBLE_ELIMINATION_DIVISION],
  });
  await playGames(
    director,
    event,
    game => game.divisionId === event.divisions[1]?.id && game.kind === 'pool',
  );
  await page.goto(`/e/${event.code}/brackets`);
  await captureAt(page, 'Round 1', 'brackets/64-teams');
  await page.getByRole('radio', {name: 'Quarterfinals'}).click();
  await captureScreen(page, 'brackets/late-rounds');
  await page.getByRole('radio', {name: '14U'}).click();
  await captureAt(page, 'Winners’ bracket', 'brackets/double-elimination');
  await captureAt(page, 'Loser of W1-3', 'brackets/losers');
});

test('tier editor', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {
    divisions: [{...DOUBLE_ELIMINATION_DIVISION, tiers: []}],
    lastStep: 'teams',
  });
  await page.goto(`/manage/${event.id}/brackets`);
  await captureAt(page, 'No brackets in', 'tiers/empty');
  await pressButton(page, 'Add a bracket');
  await captureAt(page, 'Bracket name', 'tiers/editor');
  await captureAt(page, '2nd Pool A', 'tiers/preview');
  await pressButton(page, 'Save bracket');
  await pressButton(page, 'Add a bracket');
  await page.getByRole('checkbox', {name: '2nd place'}).click();
  await pressButton(page, 'Save bracket');
  await captureAt(page, 'No games yet', 'tiers/overlap');
  await pressButton(page, 'Options for Silver');
  await captureAt(page, 'Move up', 'tiers/menu');
  await pressButton(page, 'Delete bracket');
  await captureAt(page, 'Delete Silver?', 'tiers/delete');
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
  await captureAt(page, 'already in use', 'tiers/refused');
});

test('slot assignment and Close', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {
    dayCount: 2,
    divisions: [
      {
        ...DOUBLE_ELIMINATION_DIVISION,
        tiers: [{name: 'Gold', poolRanks: [1, 2]}],
      },
    ],
  });
  await playGames(director, event, game => game.label !== 'W2-1');
  const games = await fetchGames(director, event);
  const semifinal = games.find(game => game.label === 'W1-1')!;
  const final = games.find(game => game.label === 'W2-1')!;

  await page.goto(`/manage/${event.id}/brackets`);
  await pressButton(page, /Gold W2-1/);
  await captureAt(page, 'Away team', 'tiers/assignment');
  await director.http.post(`/games/${final.id}/start`, {});
  await director.http.put(`/games/${semifinal.id}/score`, {
    homeRuns: semifinal.awayRuns,
    awayRuns: semifinal.homeRuns,
    correctionPolicy: 'keep_as_played',
  });
  await captureAt(page, 'Kept as played', 'tiers/kept-as-played');
  await pressButton(page, 'Back');
  await captureAt(page, 'Not taken from the results', 'tiers/full');

  await page.goto(`/manage/${event.id}/close`);
  await captureAt(page, 'Not ready yet', 'close/missing');
  await pressButton(page, 'Close event');
  await pressButton(page, 'Close and publish placings');
  await captureAt(page, 'Still missing', 'close/refused');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Use suggested places');
  await pressButton(page, /^2nd place/);
  await pressButton(page, 'Decrease Place');
  await captureScreen(page, 'close/place');
  await pressButton(page, 'Set place');
  await captureAt(page, 'Ready to close', 'close/ready');
  await pressButton(page, 'Close event');
  await pressButton(page, 'Close and publish placings');
  await captureAt(page, 'This event is closed', 'close/closed');
  await pressButton(page, 'Duplicate event');
  await captureAt(page, 'Event name', 'close/duplicate');
  await page.goto(`/e/${event.code}/brackets`);
  await captureAt(page, 'Co-champions', 'brackets/complete');
  await page.getByRole('tab', {name: 'Schedule'}).click();
  await captureAt(page, 'Champions and final placings', 'close/schedule');
  await pressButton(page, 'Champions and final placings');
  await captureAt(page, 'Gold co-champions', 'close/final-placings');
});
