import type {Page} from '@playwright/test';

import {createEvent} from '../../dev/demo/createEvent';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';
import {createRegistrationExport} from '../support/teamImport';

const DIVISIONS = [
  {
    name: '12U',
    pools: [
      ['River Hawks', 'Old Hickory Generals East Coast Sox Navy', 'Blue Sox'],
      ['Prairie Fire', 'Iron Owls', 'North Stars'],
    ],
  },
  {name: '14U', pools: []},
];

/** Presses each of `buttonNames`, captures the sheet that opens, and closes it. */
async function captureSheet(
  page: Page,
  name: string,
  ...buttonNames: string[]
) {
  for (const buttonName of buttonNames) {
    await page.getByRole('button', {name: buttonName}).last().click();
  }
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, `divisions/${name}`);
  await page.keyboard.press('Escape');
}

test('divisions before pools', async ({director, directorPage: page}) => {
  const event = await createEvent(director, {divisions: [], lastStep: 'teams'});
  const eventUrl = `**/api/v1/events/${event.id}`;
  await stallRequests(page, eventUrl);
  await page.goto(`/manage/${event.id}/divisions`);
  await page.getByRole('heading', {name: 'Divisions and pools'}).waitFor();
  await captureScreen(page, 'divisions/loading');

  await failRequests(page, eventUrl);
  await page.reload();
  await page.getByRole('button', {name: 'Try again'}).waitFor();
  await captureScreen(page, 'divisions/error');

  await page.unroute(eventUrl);
  await page.reload();
  await page.getByText('Start with your team list').waitFor();
  await captureScreen(page, 'divisions/empty');
  await captureSheet(page, 'add-division', 'Add division');

  await director.http.post(`/events/${event.id}/divisions`, {
    name: '12U',
    sport: 'softball',
  });
  await page.reload();
  await page.getByText('No teams in 12U yet').waitFor();
  await captureScreen(page, 'divisions/empty-division');

  await director.http.post(`/events/${event.id}/import`, {
    text: createRegistrationExport(),
  });
  await page.reload();
  await page.getByText('Not in a pool').waitFor();
  await captureScreen(page, 'divisions/unassigned');
  await captureSheet(page, 'automatic-pools', 'Make pools');
});

test('divisions with pools', async ({director, directorPage: page}) => {
  const event = await createEvent(director, {
    divisions: DIVISIONS,
    lastStep: 'teams',
  });
  await page.goto(`/manage/${event.id}/divisions`);
  await page.getByText('Pool A').waitFor();
  await captureScreen(page, 'divisions/full');
  await captureSheet(page, 'add-menu', 'Add to this event');
  await captureSheet(page, 'edit-division', 'Edit 12U');
  await captureSheet(page, 'pool-games', 'Pool games');
  await captureSheet(page, 'edit-pool', 'Edit Pool A');
  await captureSheet(page, 'add-team', 'Add team');
  await captureSheet(page, 'move-team', 'River Hawks', 'Move to');

  await page.context().setOffline(true);
  await page.getByTestId(`drag-handle-${event.teams[0]!.id}`).hover();
  await page.mouse.down();
  await page.mouse.move(300, 540, {steps: 5});
  await captureScreen(page, 'divisions/dragging');
  await page.mouse.move(300, (await page.getByText('Pool B').boundingBox())!.y);
  await page.mouse.up();
  await captureScreen(page, 'divisions/queued');
});

test('divisions after Publish', async ({director, directorPage: page}) => {
  const event = await createEvent(director, {
    startDayOffset: 1,
    divisions: DIVISIONS.slice(0, 1),
  });
  const {id: poolId, divisionId} = event.pools[0]!;
  await director.http.post(`/events/${event.id}/teams`, {
    divisionId,
    poolId,
    name: 'Sand Cranes',
  });
  await page.goto(`/manage/${event.id}/divisions`);
  await page.getByText('No games yet').waitFor();
  await captureScreen(page, 'divisions/late-team');
  await captureSheet(page, 'team-actions', 'River Hawks');
  await captureSheet(page, 'replace-team', 'River Hawks', 'Replace team');
  await captureSheet(page, 'withdraw-team', 'River Hawks', 'Withdraw team');
  await captureSheet(
    page,
    'refused',
    'Edit Pool A',
    'Delete pool',
    'Delete pool',
  );
});
