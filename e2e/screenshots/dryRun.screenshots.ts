import {createEvent} from '../../dev/demo/createEvent';
import {
  captureFromText,
  captureSheet,
  captureWithText,
} from '../support/captureScene';
import {test} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';
import {LONG_TEAM_NAME, WEEKEND_DRAFT} from '../support/weekendDraft';

const DRY_RUN_URL = '**/api/**/dry-run';

test('dry run report', async ({directorPage: page, director}) => {
  const event = await createEvent(director, WEEKEND_DRAFT);
  await director.http.patch(`/events/${event.id}`, {maxHoursPerDay: 3});
  await page.goto(`/manage/${event.id}/dry-run`);
  await captureWithText(page, 'games fit', 'dry-run/report');
  await captureFromText(page, / AM – /, 'dry-run/grid');
  await captureFromText(page, 'Each team’s day', 'dry-run/teams');
  await captureSheet(page, [LONG_TEAM_NAME], 'dry-run/team');
  await captureSheet(page, [/^Field 1,/], 'dry-run/field');
  await captureSheet(page, ['long days'], 'dry-run/conflicts');
});

test('dry run with unscheduled games', async ({
  directorPage: page,
  director,
}) => {
  const event = await createEvent(director, {
    ...WEEKEND_DRAFT,
    dayCount: 1,
    fieldCount: 2,
  });
  await page.goto(`/manage/${event.id}/dry-run`);
  await captureWithText(page, 'Each one was tried', 'dry-run/overfull');
  await captureSheet(page, [/^Add \d+ field/], 'dry-run/overfull-remedy');
  await captureSheet(page, [/have no time|No room/], 'dry-run/overfull-games');
  await captureSheet(page, [/^Apply/], 'dry-run/overfull-apply');
});

test('dry run after Apply', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {
    ...WEEKEND_DRAFT,
    lastStep: 'games',
  });
  await page.goto(`/manage/${event.id}/dry-run`);
  await captureWithText(page, 'Every game has a time', 'dry-run/unchanged');
  await captureSheet(page, ['Start over'], 'dry-run/discard');
});

test('dry run after Publish', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {
    ...WEEKEND_DRAFT,
    lastStep: 'publish',
  });
  const pool = event.pools.at(-1);
  await director.http.post(`/events/${event.id}/teams`, {
    divisionId: pool?.divisionId,
    poolId: pool?.id,
    name: 'Night Herons',
  });
  await page.goto(`/manage/${event.id}/dry-run`);
  await captureWithText(page, 'Games to add', 'dry-run/difference');
  await captureFromText(page, / AM – /, 'dry-run/difference-grid');
});

test('dry run with long names', async ({directorPage: page, director}) => {
  const {id, divisions, venue} = await createEvent(director, WEEKEND_DRAFT);
  await director.http.patch(`/divisions/${divisions[0]?.id}`, {
    name: '10U Coach Pitch All-Stars',
  });
  await director.http.patch(`/fields/${venue.fields[0]?.id}`, {
    name: 'Veterans Memorial Championship Field',
  });
  await page.goto(`/manage/${id}/dry-run`);
  await captureFromText(page, / AM – /, 'dry-run/long-names');
});

test('dry run with a tier that is too small', async ({
  directorPage: page,
  director,
}) => {
  const event = await createEvent(director, {
    lastStep: 'teams',
    divisions: [
      {
        name: '12U',
        pools: [['Hawks', 'Owls']],
        tiers: [{name: 'Gold', poolRanks: [1, 2]}],
      },
    ],
  });
  await director.http.delete(`/teams/${event.teams[0]?.id}`);
  await page.goto(`/manage/${event.id}/dry-run`);
  await captureWithText(page, 'Fix this first', 'dry-run/refused');
});

test('dry run states', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {divisions: [], lastStep: 'teams'});
  await page.goto(`/manage/${event.id}/dry-run`);
  await captureWithText(page, 'No games to schedule yet', 'dry-run/empty');
  await stallRequests(page, DRY_RUN_URL);
  await page.reload();
  await captureWithText(page, 'Building the schedule', 'dry-run/progress');
  await failRequests(page, DRY_RUN_URL);
  await page.reload();
  await captureWithText(page, 'briefly unavailable', 'dry-run/error');
  await page.unroute(DRY_RUN_URL);
  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Try again'}).click();
  await captureWithText(page, 'needs a connection', 'dry-run/offline');
});
