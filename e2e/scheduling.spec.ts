import {createEvent, type EventDefinition} from '../dev/demo/createEvent';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {stallRequests} from './support/network';

/** Nine games, and eight time slots on the one field. */
const OVERFULL_DRAFT: EventDefinition = {
  startDayOffset: 7,
  fieldCount: 1,
  lastStep: 'teams',
  divisions: [
    {
      name: '12U',
      pools: [
        ['Hawks', 'Owls', 'Foxes'],
        ['Bears', 'Wolves', 'Otters'],
        ['Cranes', 'Herons', 'Ravens'],
      ],
    },
  ],
};

test('a director applies a remedy and then the plan', async ({
  directorPage: page,
  director,
}) => {
  const event = await createEvent(director, OVERFULL_DRAFT);
  await page.goto(`/manage/${event.id}/dry-run`);
  await expect(page.getByText('1 game will not fit')).toBeVisible();

  await page.getByRole('button', {name: 'Add 1 field'}).click();
  await page.getByRole('button', {name: 'Change and run again'}).click();
  await expect(page.getByText('All 9 games fit')).toBeVisible();
  await expectNoSeriousAxeViolation(page);
  await page.getByRole('button', {name: 'Apply 9 games'}).click();

  await expect(page.getByText('9 games are on the schedule')).toBeVisible();
  const {data} = await director.http.get(`/events/${event.id}/schedule`);
  expect(data.games).toEqual(
    Array(9).fill(expect.objectContaining({start: expect.any(String)})),
  );
});

test('the dry run follows a field closure', async ({
  directorPage: page,
  director,
}) => {
  const event = await createEvent(director, OVERFULL_DRAFT);
  await page.goto(`/manage/${event.id}/dry-run`);
  await page
    .getByRole('button', {name: 'Scheduling limits', exact: true})
    .click();

  await page.getByRole('button', {name: 'Close a field'}).click();
  await page.getByRole('button', {name: 'Field, Choose'}).click();
  await page.getByRole('radio', {name: 'Field 1'}).click();
  await page.getByLabel('Until').fill('11:00');
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await expect(page.getByLabel('Until')).toBeHidden();
  await expectNoSeriousAxeViolation(page);
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByText('3 games will not fit')).toBeVisible();
});

test('Cancel aborts the request of a running dry run', async ({
  directorPage: page,
  director,
}) => {
  const event = await createEvent(director, OVERFULL_DRAFT);
  await stallRequests(page, '**/api/**/dry-run');
  const request = page.waitForRequest('**/api/**/dry-run');
  await page.goto(`/manage/${event.id}/dry-run`);
  const dryRunRequest = await request;

  await page.getByRole('button', {name: 'Cancel'}).click();

  await expect
    .poll(() => dryRunRequest.failure()?.errorText)
    .toBe('net::ERR_ABORTED');
});
