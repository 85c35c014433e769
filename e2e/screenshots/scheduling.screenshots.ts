import type {Page} from '@playwright/test';

import {createEvent, type EventDefinition} from '../../dev/demo/createEvent';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';

const DRY_RUN_URL = '**/api/**/dry-run';
const LONG_NAME = 'Northwest Hill Country Lady Thunderbirds';
const WEEKEND_DRAFT: EventDefinition = {
  startDayOffset: 7,
  dayCount: 2,
  fieldCount: 4,
  lastStep: 'teams',
  divisions: [
    {
      name: '10U',
      gameMinutes: 75,
      pools: [[LONG_NAME, 'Sand Cranes', 'West Wind', 'Red Foxes']],
      tiers: [{name: 'Gold', poolRanks: [1, 2]}],
    },
    {
      name: '12U',
      pools: [
        ['River Hawks', 'Blue Sox', 'Prairie Fire', 'North Stars'],
        ['Lake Storm', 'Valley Heat', 'Iron Owls'],
      ],
      tiers: [{name: 'Gold', poolRanks: [1, 2]}],
    },
    {
      name: '14U',
      pools: [
        ['Twin Rivers', 'Metro Magic', 'Copper Kings'],
        ['Gulf Gulls', 'Cedar Cats', 'Dust Devils'],
      ],
    },
  ],
};

/** Captures the screen with `text` at the top of its scroll view. */
async function captureFrom(page: Page, text: string, name: string) {
  await page
    .getByText(text)
    .filter({visible: true})
    .last()
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, `scheduling/${name}`);
}

async function captureWith(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureScreen(page, `scheduling/${name}`);
}

test('new event', async ({directorPage: page}) => {
  await page.goto('/manage/new');
  await captureWith(page, 'Event name', 'create');
  await page.getByRole('button', {name: 'Create and choose rules'}).click();
  await captureWith(page, 'Choose a date.', 'create-invalid');
  await captureFrom(page, 'Time zone', 'create-venue');
  await captureFrom(page, 'Number of fields', 'create-fields');
  await page.getByRole('button', {name: 'Time zone'}).click();
  await captureWith(page, 'Arizona Time', 'create-time-zone');
});

test('event setup', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {
    ...WEEKEND_DRAFT,
    lastStep: 'games',
  });
  await page.goto(`/manage/${event.id}/setup`);
  await captureWith(page, 'Event name', 'setup');
  await captureFrom(page, 'Add a field', 'setup-fields');
  await page.getByRole('button', {name: 'Edit Field 1'}).click();
  await captureWith(page, 'Field name', 'setup-field');
  await page.getByRole('button', {name: 'Delete field'}).click();
  await page.getByText('Delete Field 1?').waitFor();
  await page.getByRole('button', {name: 'Delete field'}).click();
  await captureWith(page, ' vs ', 'setup-field-refused');
});

test('dry run report', async ({directorPage: page, director}) => {
  const event = await createEvent(director, WEEKEND_DRAFT);
  await director.http.patch(`/events/${event.id}`, {maxHoursPerDay: 3});
  await page.goto(`/manage/${event.id}/dry-run`);
  await captureWith(page, 'games fit', 'report');
  await captureFrom(page, 'Poolmates meet', 'report-grid');
  await captureFrom(page, 'Each team’s day', 'report-teams');
  await page.getByRole('button', {name: LONG_NAME}).click();
  await captureWith(page, 'h on site', 'report-team');
  await page.reload();
  await page
    .getByRole('button', {name: /long days|in a row|hours on site/})
    .first()
    .click();
  await captureWith(
    page,
    /Open scheduling limits|Change dates/,
    'report-conflicts',
  );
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
  await captureWith(page, 'Each one was tried', 'overfull');
  await page.getByRole('button', {name: /have no time|No room/}).click();
  await captureWith(page, 'Change dates', 'overfull-games');
  await page.reload();
  await page.getByRole('button', {name: /^Apply/}).click();
  await captureWith(page, 'Apply this schedule?', 'overfull-apply');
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
  await captureWith(page, 'Games to add', 'difference');
  await captureFrom(page, 'Night Herons', 'difference-grid');
});

test('dry run states', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {divisions: [], lastStep: 'teams'});
  await page.goto(`/manage/${event.id}/dry-run`);
  await captureWith(page, 'No games to schedule yet', 'empty');
  await stallRequests(page, DRY_RUN_URL);
  await page.reload();
  await captureWith(page, 'Building the schedule', 'progress');
  await failRequests(page, DRY_RUN_URL);
  await page.reload();
  await captureWith(page, 'briefly unavailable', 'error');
  await page.unroute(DRY_RUN_URL);
  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Try again'}).click();
  await captureWith(page, 'needs a connection', 'offline');
});

test('scheduling constraints', async ({directorPage: page, director}) => {
  const {id, teams, venue, startDate} = await createEvent(
    director,
    WEEKEND_DRAFT,
  );
  const period = {date: startDate, start: '08:00', end: '11:00'};
  await director.http.patch(`/events/${id}/constraints`, {
    poolDates: [startDate],
    fieldClosures: [{fieldId: venue.fields[3]?.id, period}],
    teamLinks: [{teamIds: [teams[0]?.id, teams[4]?.id]}],
    teamUnavailabilities: [{teamId: teams[5]?.id, period}],
  });
  await page.goto(`/manage/${id}/constraints`);
  await captureWith(page, 'Pool games in a row', 'constraints');
  await captureFrom(page, 'Field closures', 'constraints-lists');
  for (const [button, name] of [
    ['12U All fields', 'fields'],
    ['Close a field', 'period'],
    ['Link teams', 'link'],
  ]) {
    await page.reload();
    await page.getByRole('button', {name: button}).click();
    await captureWith(page, 'Save', `constraints-${name}`);
  }
});
