import {createEvent} from '../../dev/demo/createEvent';
import {createCompleteEvent} from '../../dev/demo/demoEvents';
import {createEventBeforeFinal} from '../support/bracketEvents';
import {captureLoadingAndError, captureWithText} from '../support/captureScene';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {pressButton} from '../support/pressButton';

test('Close after a rain-out', async ({directorPage: page, director}) => {
  const event = await createEventBeforeFinal(director);
  await captureLoadingAndError(
    page,
    `/manage/${event.id}/close`,
    '**/placing-proposal',
    'close',
  );
  await page.goto(`/manage/${event.id}/close`);
  await captureWithText(page, 'Not ready yet', 'close/missing');
  await pressButton(page, 'Close event');
  await pressButton(page, 'Close and publish placings');
  await captureWithText(page, 'Still missing', 'close/refused');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Use suggested places');
  await pressButton(page, /^2nd place/);
  await pressButton(page, 'Decrease Place');
  await captureScreen(page, 'close/place');
  await pressButton(page, 'Set place');
  await captureWithText(page, 'Ready to close', 'close/ready');
  await pressButton(page, 'Close event');
  await pressButton(page, 'Close and publish placings');
  await captureWithText(page, 'This event is closed', 'close/closed');
  await pressButton(page, 'Duplicate event');
  await captureWithText(page, 'Event name', 'close/duplicate');
  await page.goto(`/e/${event.code}/brackets`);
  await captureWithText(page, 'Co-champions', 'brackets/complete');
  await page.getByRole('tab', {name: 'Schedule'}).click();
  await captureWithText(
    page,
    'Champions and final placings',
    'placings/banner',
  );
  await pressButton(page, 'Champions and final placings');
  await captureWithText(page, 'Gold co-champions', 'placings/co-champions');
});

test('final placings before Close', async ({page, director}) => {
  const event = await createEventBeforeFinal(director);
  await page.goto(`/e/${event.code}/placings`);
  await captureWithText(page, 'No final placings yet', 'placings/empty');
});

test('final placings', async ({page, director}) => {
  const event = await createCompleteEvent(director);
  const path = `/e/${event.code}/placings`;
  await captureLoadingAndError(
    page,
    path,
    '**/api/v1/events/*/placings',
    'placings',
  );
  await page.reload();
  await captureWithText(page, 'Gold champions', 'placings/full');
  await page.goto(`/e/${event.code}/brackets`);
  await captureWithText(page, 'Semifinals', 'brackets/champions');
});

test('Close of a draft', async ({directorPage: page, director}) => {
  const event = await createEvent(director, {divisions: [], lastStep: 'teams'});
  await page.goto(`/manage/${event.id}/close`);
  await captureWithText(page, 'still a draft', 'close/draft');
});
