import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {InMemoryServer} from '../../dev/InMemoryServer';
import type {TiebreakerStep} from '../../src/services/generated/api';
import {createServer, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';
import {createRulesView} from './rulesFixtures';

const SET_TIEBREAKERS = 'PUT /events/:id/tiebreakers';

function renderEditor() {
  const server = createServer({}, {rules: createRulesView()});
  server.setResponse(SET_TIEBREAKERS, {});
  return renderApp(`/manage/${EVENT_ID}/rules/tiebreakers`, {
    server,
    isSignedIn: true,
  });
}

async function expectSavedSteps(
  server: InMemoryServer,
  steps: TiebreakerStep[],
) {
  await pressButton('Save');
  await waitFor(() =>
    expect(server.findRequests(SET_TIEBREAKERS)[0]?.body).toMatchObject({
      procedure: {steps},
    }),
  );
}

test('steps are saved in their new order', async () => {
  const {server} = await renderEditor();

  await pressButton('Move Head-to-head down');

  await expectSavedSteps(server, [
    {criterion: 'runs_allowed'},
    {criterion: 'head_to_head'},
    {criterion: 'coin_flip'},
  ]);
});

test('an added step precedes the coin flip', async () => {
  const {server} = await renderEditor();

  await pressButton('Add a step');
  fireEvent.press(await screen.findByText('Capped run differential'));

  await expectSavedSteps(server, [
    {criterion: 'head_to_head'},
    {criterion: 'runs_allowed'},
    {criterion: 'run_diff_capped', runCap: 8},
    {criterion: 'coin_flip'},
  ]);
});

test('a step can be removed', async () => {
  const {server} = await renderEditor();

  await pressButton(/^Step 1/);
  await pressButton('Remove this step');

  await expectSavedSteps(server, [
    {criterion: 'runs_allowed'},
    {criterion: 'coin_flip'},
  ]);
});

test('leaving with unsaved changes asks first', async () => {
  await renderEditor();
  await pressButton('Move Head-to-head down');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
