import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {EventView} from '../../src/services/generated/api';
import {createServer, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';
import {CATALOGUE, createRulesView} from './rulesFixtures';

const SET_VALUE = 'PUT /events/:id/rule-values';
const SELECT_SET = 'PUT /events/:id/tiebreaker-set';

async function renderPresetDetail(eventOverrides: Partial<EventView> = {}) {
  const server = createServer(eventOverrides, {rules: createRulesView()});
  server.setResponse('GET /presets', CATALOGUE);
  server.setResponse(SET_VALUE, {});
  server.setResponse(SELECT_SET, {});
  const app = await renderApp(`/manage/${EVENT_ID}/rules`, {
    server,
    isSignedIn: true,
  });
  await screen.findByText('Innings');
  return app;
}

async function saveInnings(text: string) {
  await pressButton('Edit Innings');
  fireEvent.changeText(
    await screen.findByLabelText('Innings in a full game'),
    text,
  );
  await pressButton('Save');
}

test('the sheet for all divisions shows the ages of a value', async () => {
  await renderPresetDetail();

  expect(screen.getByText('Up to 12U: 6')).toBeOnTheScreen();
});

test('an edit is sent for the selected division', async () => {
  const {server} = await renderPresetDetail();
  fireEvent.press(screen.getByRole('radio', {name: '12U'}));

  await saveInnings('5');

  await waitFor(() =>
    expect(server.findRequests(SET_VALUE)[0]?.body).toEqual({
      divisionId: 'division-1',
      key: 'innings',
      value: 5,
      previous: {customValue: null},
    }),
  );
});

test('a value edited offline reads Yours and names the rule that it replaces', async () => {
  const {setOnline} = await renderPresetDetail();
  await setOnline(false);

  await saveInnings('5');

  expect(await screen.findByText('Yours')).toBeOnTheScreen();
  expect(screen.getByText(/The rule is 6/)).toBeOnTheScreen();
});

test('Reset restores the value and its citation', async () => {
  const {setOnline} = await renderPresetDetail();
  await setOnline(false);
  await saveInnings('5');

  await pressButton('Reset Innings');

  expect(await screen.findByText('Up to 12U: 6')).toBeOnTheScreen();
  expect(screen.getByText(/Rule 7.03/)).toBeOnTheScreen();
});

test('an invalid value keeps its text and shows the range', async () => {
  await renderPresetDetail();

  await saveInnings('12');

  expect(
    await screen.findByText('Enter a whole number from 1 to 9.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12')).toBeOnTheScreen();
});

test('the run rule is sent without its blank innings', async () => {
  const {server} = await renderPresetDetail();

  await pressButton('Edit Run rule');
  fireEvent.changeText(await screen.findByLabelText('After inning 3'), '15');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.findRequests(SET_VALUE)[0]?.body).toMatchObject({
      value: [
        {runLead: 15, afterInning: 3},
        {runLead: 10, afterInning: 4},
      ],
    }),
  );
});

test('another published tiebreaker set can be selected', async () => {
  const {server} = await renderPresetDetail();

  await pressButton('Use another set');
  fireEvent.press(await screen.findByText('Québec Fastpitch'));

  await waitFor(() =>
    expect(server.findRequests(SELECT_SET)[0]?.body).toMatchObject({
      tiebreakerSetId: 'quebec_set',
    }),
  );
});

test('a complete event offers no edits', async () => {
  await renderPresetDetail({state: 'complete'});

  expect(screen.queryByRole('button', {name: /^Edit/})).toBeNull();
});

test('a refused edit is explained inside its sheet', async () => {
  const {server} = await renderPresetDetail();
  server.setRefusal(SET_VALUE, 409, {code: 'stale_write'});

  await saveInnings('5');

  await screen.findByText(/changed somewhere else/);
  expect(screen.getByLabelText('Innings')).toHaveTextContent(
    /changed somewhere else/,
  );
});
