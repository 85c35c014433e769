import {createEvent} from '../../dev/demo/createEvent';
import {DRAFT_EVENT, UPCOMING_EVENT} from '../../dev/demo/demoDefinitions';
import {
  createBracketDayEvent,
  createCompleteEvent,
} from '../../dev/demo/demoEvents';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {stallRequests} from '../support/network';
import {doubleTextSize} from '../support/textSize';

test('My Events and dashboards', async ({directorPage: page, director}) => {
  await page.goto('/manage');
  await page.getByText('Run your first event').waitFor();
  await captureScreen(page, 'my-events/empty');

  const events = {
    published: await createEvent(director, UPCOMING_EVENT),
    'in-progress': await createBracketDayEvent(director),
    complete: await createCompleteEvent(director),
    draft: await createEvent(director, DRAFT_EVENT),
  };
  for (const [state, event] of Object.entries(events)) {
    await page.goto(`/manage/${event.id}`);
    await page.getByText(/Next step|Public page/).waitFor();
    await captureScreen(page, `dashboard/${state}`);
  }
  await page.getByText('Go public early').click();
  await page.getByText('Publish event').waitFor();
  await captureScreen(page, 'dashboard/publish');

  await page.goto(`/manage/${events['in-progress'].id}`);
  await page.getByText('Waiting on you').waitFor();
  await doubleTextSize(page);
  await captureScreen(page, 'dashboard/large-text');

  await stallRequests(page, '**/events/unknown');
  await page.goto('/manage/unknown');
  await page.getByText('Your event').waitFor();
  await captureScreen(page, 'dashboard/loading');

  await page.goto('/manage');
  await page.getByText(events.draft.name).waitFor();
  await captureScreen(page, 'my-events/full');
  await page.getByLabel(`More for ${events.draft.name}`).click();
  await page.getByText('Delete draft').click();
  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Delete', exact: true}).click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'my-events/delete-offline');
});
