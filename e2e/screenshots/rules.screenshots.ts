import {createEvent} from '../../dev/demo/createEvent';
import type {DirectorClient} from '../../dev/demo/DirectorClient';
import {
  captureFromText,
  captureLoadingAndError,
  captureSheet,
  captureWithText,
} from '../support/captureScene';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {failRequests} from '../support/network';

async function createEventWithPreset(director: DirectorClient) {
  const event = await createEvent(director, {
    presetId: 'usssa_baseball',
    divisions: ['11U', '14U'].map(name => ({name, pools: [['Hawks', 'Owls']]})),
  });
  await director.http.put(`/events/${event.id}/rule-values`, {
    divisionId: event.divisions[0]?.id,
    key: 'time_limit_minutes',
    value: 75,
  });
  return event;
}

test('preset select', async ({directorPage: page, director}) => {
  const event = await createEventWithPreset(director);
  await page.goto(`/manage/${event.id}/presets`);
  await captureWithText(page, 'Common defaults', 'rules/select');
  await page.getByLabel('Search sanctioning bodies').fill('cricket');
  await captureScreen(page, 'rules/select-empty');

  await failRequests(page, '**/api/**/preset');
  await page.getByRole('radio', {name: 'Common defaults'}).click();
  await page.getByRole('button', {name: 'Use Common defaults'}).click();
  await captureWithText(page, 'will fill in here', 'rules/queued');
});

test('preset detail', async ({directorPage: page, director}) => {
  const event = await createEventWithPreset(director);
  await captureLoadingAndError(
    page,
    `/manage/${event.id}/rules`,
    '**/api/**/rules',
    'rules',
  );
  await page.reload();
  await captureWithText(page, 'Time limit', 'rules/detail-event');
  await page.getByRole('radio', {name: '11U'}).click();
  await captureScreen(page, 'rules/detail-division');
  await captureFromText(page, /^Tiebreakers$/, 'rules/detail-tiebreakers');
  await captureFromText(page, 'Teams that are still', 'rules/detail-actions');
  await captureSheet(page, ['Use another set'], 'rules/sets');
  await captureSheet(page, ['Edit Time limit'], 'rules/edit-number');
  await captureSheet(page, ['Edit Extra innings'], 'rules/edit-text');
  await captureSheet(page, ['Edit Home team in brackets'], 'rules/edit-choice');

  await page.getByRole('button', {name: 'Edit Run rule'}).click();
  await page.getByRole('textbox', {name: 'After inning 2'}).fill('0');
  await page.getByRole('button', {name: 'Save'}).click();
  await captureScreen(page, 'rules/edit-run-rule');
});

test('tiebreaker editor', async ({directorPage: page, director}) => {
  const event = await createEventWithPreset(director);
  await page.goto(`/manage/${event.id}/rules/tiebreakers`);
  await captureWithText(page, 'Steps, in order', 'rules/editor');
  await captureFromText(page, 'Steps, in order', 'rules/editor-steps');
  await captureSheet(page, ['Add a step'], 'rules/editor-add-step');
  await page.getByRole('button', {name: /^Step 5/}).click();
  await page.getByRole('button', {name: /^Games that count/}).click();
  await page.getByRole('radio', {name: 'Games among the tied teams'}).click();
  await captureScreen(page, 'rules/editor-step');
});

test('public rules sheet', async ({page, director}) => {
  const event = await createEventWithPreset(director);
  await page.goto(`/e/${event.code}/rules`);
  await captureWithText(page, '75 minutes', 'rules/public');
});
