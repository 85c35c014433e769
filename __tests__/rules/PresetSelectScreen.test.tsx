import {fireEvent, screen} from '@testing-library/react-native';

import {createServer, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';
import {CATALOGUE, createRulesView} from './rulesFixtures';

async function renderPresetSelect(query = '') {
  const server = createServer({}, {rules: createRulesView()});
  server.setResponse('GET /presets', CATALOGUE);
  server.setResponse('PUT /events/:id/preset', {});
  const app = await renderApp(`/manage/${EVENT_ID}/presets${query}`, {
    server,
    isSignedIn: true,
  });
  await screen.findByText('Québec Fastpitch');
  return app;
}

test('search ignores case and accents', async () => {
  await renderPresetSelect();

  fireEvent.changeText(
    screen.getByLabelText('Search sanctioning bodies'),
    ' QUEBEC ',
  );

  expect(screen.getByText('Québec Fastpitch')).toBeOnTheScreen();
  expect(screen.queryByText('Example Softball')).toBeNull();
});

test('a division is offered only the presets of its sport', async () => {
  await renderPresetSelect('?divisionId=division-1');

  expect(screen.queryByText(/Baseball/)).toBeNull();
});

test('choosing a preset saves it and opens its values', async () => {
  const {server} = await renderPresetSelect();

  fireEvent.press(screen.getByRole('radio', {name: 'Baseball'}));
  fireEvent.press(screen.getByText('Example Baseball'));
  await pressButton('Use Example Baseball');

  expect(await screen.findByText('Innings')).toBeOnTheScreen();
  expect(server.findRequests('PUT /events/:id/preset')[0]?.body).toEqual({
    divisionId: null,
    presetId: 'example_baseball',
    previous: {presetId: 'example_softball'},
  });
});

test('a preset chosen offline is shown as waiting', async () => {
  const {setOnline} = await renderPresetSelect();
  await setOnline(false);

  fireEvent.press(screen.getByText('Québec Fastpitch'));
  await pressButton('Use Québec Fastpitch');

  expect(
    await screen.findByText(/Québec Fastpitch will fill in here/),
  ).toBeOnTheScreen();
});
