import {createEvent} from '../../dev/demo/createEvent';
import {
  captureFromText,
  captureLoadingAndError,
  captureSheet,
  captureWithText,
} from '../support/captureScene';
import {test} from '../support/fixtures';
import {WEEKEND_DRAFT} from '../support/weekendDraft';

test('new event', async ({directorPage: page}) => {
  await page.goto('/manage/new');
  await captureWithText(page, 'Event name', 'event-setup/create');
  await captureFromText(page, /^Time zone/, 'event-setup/create-venue');
  await captureFromText(page, /^Fields$/, 'event-setup/create-fields');
  await captureSheet(page, ['Time zone'], 'event-setup/create-time-zone');

  await page.getByLabel('Event name').fill('Harvest Classic');
  await captureSheet(page, ['Back'], 'event-setup/discard');
  await page.getByRole('button', {name: 'Create and choose rules'}).click();
  await captureWithText(page, 'Choose a date.', 'event-setup/create-invalid');
});

test('event setup', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {
    ...WEEKEND_DRAFT,
    lastStep: 'games',
  });
  const path = `/manage/${event.id}/setup`;
  await captureLoadingAndError(
    page,
    path,
    `**/events/${event.id}`,
    'event-setup',
  );

  await page.goto(path);
  await captureWithText(page, 'Event name', 'event-setup/edit');
  await captureFromText(page, /^Fields$/, 'event-setup/edit-fields');
  await captureSheet(page, ['Edit Field 1'], 'event-setup/edit-field');
  await captureSheet(
    page,
    ['Edit Field 1', 'Delete field', 'Delete field'],
    'event-setup/edit-field-refused',
  );
});
