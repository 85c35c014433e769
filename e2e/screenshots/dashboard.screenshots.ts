import {createEvent} from '../../dev/demo/createEvent';
import {DRAFT_EVENT, UPCOMING_EVENT} from '../../dev/demo/demoDefinitions';
import {
  createBracketDayEvent,
  createCompleteEvent,
} from '../../dev/demo/demoEvents';
import {
  captureFromText,
  captureLoadingAndError,
  captureSheet,
  captureWithText,
} from '../support/captureScene';
import {test} from '../support/fixtures';
import {WEEKEND_DRAFT} from '../support/weekendDraft';

const LONG_EVENT_NAME = 'Northwest Williamson County Memorial Day Invitational';

test('My Events', async ({directorPage: page, director}) => {
  await captureLoadingAndError(
    page,
    '/manage',
    '**/api/**/events',
    'my-events',
  );
  await page.reload();
  await captureWithText(page, 'Run your first event', 'my-events/empty');

  await createEvent(director, {...UPCOMING_EVENT, name: LONG_EVENT_NAME});
  await createBracketDayEvent(director);
  const draft = await createEvent(director, DRAFT_EVENT);
  const menuLabel = `More for ${draft.name}`;
  await page.reload();
  await captureWithText(page, draft.name, 'my-events/full');
  await captureSheet(page, [menuLabel], 'my-events/menu');

  await page.context().setOffline(true);
  await captureWithText(page, 'last updated', 'my-events/offline');
  await captureSheet(
    page,
    [menuLabel, 'Delete draft', 'Delete draft'],
    'my-events/delete-offline',
  );
});

test('dashboard of a draft', async ({directorPage: page, director}) => {
  const emptyDraft = await createEvent(director, {
    name: LONG_EVENT_NAME,
    divisions: [],
    lastStep: 'teams',
  });
  await captureLoadingAndError(
    page,
    `/manage/${emptyDraft.id}`,
    `**/events/${emptyDraft.id}`,
    'dashboard',
  );
  await page.reload();
  await captureWithText(page, 'Add your teams', 'dashboard/new-draft');

  const draft = await createEvent(director, DRAFT_EVENT);
  await page.goto(`/manage/${draft.id}`);
  await captureWithText(page, 'Next step', 'dashboard/draft');
  await captureFromText(page, /^More$/, 'dashboard/draft-more');
  await captureSheet(page, ['Go public early'], 'dashboard/publish');

  await director.http.delete(`/events/${draft.id}`);
  await page.reload();
  await captureWithText(page, 'We couldn’t find', 'dashboard/not-found');
});

test('dashboard after Publish', async ({directorPage: page, director}) => {
  const events = {
    published: await createEvent(director, UPCOMING_EVENT),
    complete: await createCompleteEvent(director),
    'in-progress': await createBracketDayEvent(director),
  };
  for (const [state, event] of Object.entries(events)) {
    await page.goto(`/manage/${event.id}`);
    await captureWithText(page, 'Public page', `dashboard/${state}`);
  }
  await page.context().setOffline(true);
  await captureFromText(page, /^Setup$/, 'dashboard/offline');
});

test('dashboard without scores to review', async ({
  directorPage: page,
  director,
}) => {
  const event = await createEvent(director, {
    ...WEEKEND_DRAFT,
    startDayOffset: 0,
    lastStep: 'publish',
  });
  await page.goto(`/manage/${event.id}`);
  await captureWithText(page, 'All caught up', 'dashboard/idle');

  const {id: poolId, divisionId} = event.pools[0]!;
  await director.http.post(`/events/${event.id}/teams`, {
    divisionId,
    poolId,
    name: 'Night Herons',
  });
  await captureWithText(page, '1 team has no games', 'dashboard/schedule-gap');
});
