import {createEvent} from '../../dev/demo/createEvent';
import type {DirectorClient} from '../../dev/demo/DirectorClient';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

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
  await page.getByText('Common defaults').waitFor();
  await captureScreen(page, 'rules/select');
  await page.getByLabel('Search sanctioning bodies').fill('cricket');
  await captureScreen(page, 'rules/select-empty');
});

test('preset detail', async ({directorPage: page, director}) => {
  const event = await createEventWithPreset(director);
  await page.goto(`/manage/${event.id}/rules`);
  await page.getByRole('radio', {name: '11U'}).waitFor();
  await captureScreen(page, 'rules/detail-event');
  await page.getByRole('radio', {name: '11U'}).click();
  await captureScreen(page, 'rules/detail-division');
  await page.getByText('Sanctioning points').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rules/detail-tiebreakers');
  await page.getByRole('button', {name: 'Use another set'}).click();
  await page.getByText('Baseball Ontario').waitFor();
  await captureScreen(page, 'rules/sets');
  await page.reload();
  await page.getByRole('button', {name: 'Edit Run rule'}).click();
  await page.getByRole('textbox', {name: 'After inning 2'}).fill('0');
  await page.getByRole('button', {name: 'Save'}).click();
  await captureScreen(page, 'rules/edit-run-rule');
});

test('tiebreaker editor', async ({directorPage: page, director}) => {
  const event = await createEventWithPreset(director);
  await page.goto(`/manage/${event.id}/rules/tiebreakers`);
  await page.getByText('Steps, in order').waitFor();
  await captureScreen(page, 'rules/editor');
  await page.getByRole('button', {name: /^Step 5/}).click();
  await page.getByRole('button', {name: /^Games that count/}).click();
  await page.getByRole('radio', {name: 'Games among the tied teams'}).click();
  await captureScreen(page, 'rules/editor-step');
});

test('public rules sheet', async ({page, director}) => {
  const event = await createEventWithPreset(director);
  await page.goto(`/e/${event.code}/rules`);
  await page.getByText('75 minutes').waitFor();
  await captureScreen(page, 'rules/public');
});
