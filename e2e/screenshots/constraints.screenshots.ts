import {createEvent} from '../../dev/demo/createEvent';
import {
  captureFromText,
  captureLoadingAndError,
  captureSheet,
  captureWithText,
} from '../support/captureScene';
import {test} from '../support/fixtures';
import {WEEKEND_DRAFT} from '../support/weekendDraft';

test('no constraints', async ({directorPage: page, director}) => {
  const event = await createEvent(director, WEEKEND_DRAFT);
  const path = `/manage/${event.id}/constraints`;
  await captureLoadingAndError(
    page,
    path,
    '**/api/**/constraints',
    'constraints',
  );

  await page.goto(path);
  await captureWithText(page, 'Pool games in a row', 'constraints/defaults');
  await captureSheet(page, ['12U All fields'], 'constraints/fields');
  await captureSheet(page, ['Pool days'], 'constraints/days');
  await captureSheet(page, ['Close a field'], 'constraints/period');
  await captureSheet(page, ['Link teams', 'Save'], 'constraints/link-invalid');
});

test('every kind of constraint', async ({directorPage: page, director}) => {
  const {id, teams, divisions, venue, startDate} = await createEvent(director, {
    ...WEEKEND_DRAFT,
    lastStep: 'games',
  });
  const period = {date: startDate, start: '08:00', end: '11:00'};
  await director.http.patch(`/events/${id}/constraints`, {
    maxConsecutiveGames: 1,
    poolDates: [startDate],
    fieldClosures: venue.fields.map(field => ({fieldId: field.id, period})),
    teamLinks: [{teamIds: [teams[0]?.id, teams[4]?.id]}],
    teamUnavailabilities: [{teamId: teams[5]?.id, period}],
  });
  await director.http.patch(`/divisions/${divisions[0]?.id}`, {
    fieldIds: venue.fields.slice(0, 3).map(field => field.id),
  });
  await page.goto(`/manage/${id}/constraints`);
  await captureWithText(page, 'Pool games in a row', 'constraints/full');
  await captureSheet(page, ['12U All fields'], 'constraints/fields-shortcut');
  await captureFromText(page, 'Field closures', 'constraints/lists');

  await page.context().setOffline(true);
  await page.getByRole('button', {name: 'Remove All fields'}).click();
  await captureWithText(page, '1 change waiting', 'constraints/queued');
});
