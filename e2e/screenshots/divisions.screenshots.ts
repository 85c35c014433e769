import {createEvent} from '../../dev/demo/createEvent';
import {createCompleteEvent} from '../../dev/demo/demoEvents';
import {
  captureLoadingAndError,
  captureSheet,
  captureWithText,
} from '../support/captureScene';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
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

test('divisions before pools', async ({director, directorPage: page}) => {
  const event = await createEvent(director, {divisions: [], lastStep: 'teams'});
  await captureLoadingAndError(
    page,
    `/manage/${event.id}/divisions`,
    `**/events/${event.id}`,
    'divisions',
  );

  await page.reload();
  await captureWithText(page, 'Start with your team list', 'divisions/empty');
  await captureSheet(page, ['Add division'], 'divisions/add-division');

  await director.http.post(`/events/${event.id}/divisions`, {
    name: '12U',
    sport: 'softball',
  });
  await page.reload();
  await captureWithText(
    page,
    'No teams in 12U yet',
    'divisions/empty-division',
  );

  await director.http.post(`/events/${event.id}/import`, {
    text: createRegistrationExport(),
  });
  await page.reload();
  await captureWithText(page, 'Not in a pool', 'divisions/unassigned');
  await captureSheet(page, ['Make pools'], 'divisions/automatic-pools');
});

test('divisions with pools', async ({director, directorPage: page}) => {
  const event = await createEvent(director, {
    divisions: DIVISIONS,
    lastStep: 'teams',
  });
  await page.goto(`/manage/${event.id}/divisions`);
  await captureWithText(page, 'Pool A', 'divisions/full');
  await captureSheet(page, ['Add to this event'], 'divisions/add-menu');
  await captureSheet(page, ['Edit 12U'], 'divisions/edit-division');
  await captureSheet(page, ['Pool games'], 'divisions/pool-games');
  await captureSheet(page, ['Edit Pool A'], 'divisions/edit-pool');
  await captureSheet(page, ['Add team'], 'divisions/add-team');
  await captureSheet(page, ['River Hawks', 'Move to'], 'divisions/move-team');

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
  await captureWithText(page, 'No games yet', 'divisions/late-team');
  await captureSheet(page, ['River Hawks'], 'divisions/team-actions');
  await captureSheet(
    page,
    ['River Hawks', 'Replace team'],
    'divisions/replace-team',
  );
  await captureSheet(
    page,
    ['River Hawks', 'Withdraw team'],
    'divisions/withdraw-team',
  );
  await captureSheet(
    page,
    ['Edit Pool A', 'Delete pool', 'Delete pool'],
    'divisions/refused',
  );
});

test('divisions of a complete event', async ({
  director,
  directorPage: page,
}) => {
  const event = await createCompleteEvent(director);
  await page.goto(`/manage/${event.id}/divisions`);
  await captureWithText(page, 'can’t be changed', 'divisions/complete');
});
