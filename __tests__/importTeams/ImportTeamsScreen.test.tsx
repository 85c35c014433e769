import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {
  ImportPreview,
  ImportRow,
  UnknownDivision,
} from '../../src/services/generated/api';
import {createServer, EVENT_ID} from '../support/fixtures';
import {pressText} from '../support/pressText';
import {renderApp} from '../support/renderApp';

const PREVIEW_ROUTE = 'POST /events/:id/import-preview';
const IMPORT_ROUTE = 'POST /events/:id/import';
const TEXT = 'Cranes,,,12U';

function createRow(overrides: Partial<ImportRow> = {}): ImportRow {
  return {
    lineNumber: 1,
    name: 'Cranes',
    club: '',
    city: '',
    divisionId: 'division-1',
    divisionName: '12U',
    errors: [],
    isIncludable: true,
    ...overrides,
  };
}

function createPreview(overrides: Partial<ImportPreview> = {}): ImportPreview {
  return {
    rows: [createRow()],
    teamCount: 1,
    columnLabels: ['Cranes', '', '', '12U'],
    columnMapping: {name: 0, club: 1, city: 2, division: 3},
    ambiguity: null,
    headerLineNumber: null,
    isRoster: false,
    unknownDivisions: [],
    automaticPoolCount: 0,
    ...overrides,
  };
}

function createUnknownDivision(name: string): UnknownDivision {
  return {
    name,
    teamCount: 1,
    similarDivisionIds: [],
    sport: null,
    target: null,
  };
}

async function pasteText(text: string) {
  const app = await renderApp(`/manage/${EVENT_ID}/import`, {
    server: createServer({state: 'draft'}),
    isSignedIn: true,
  });
  fireEvent.changeText(await screen.findByLabelText('Team list'), text);
  return app;
}

async function openPreview(overrides: Partial<ImportPreview> = {}) {
  const {server} = await pasteText(TEXT);
  server.setResponse(PREVIEW_ROUTE, createPreview(overrides));
  server.setResponse(IMPORT_ROUTE, createPreview(overrides));
  await pressText('Preview');
  await screen.findByText('Edit list');
  const expectSecondPreview = (expected: object) =>
    waitFor(() =>
      expect(server.findRequests(PREVIEW_ROUTE)[1]?.body).toMatchObject(
        expected,
      ),
    );
  return {server, expectSecondPreview};
}

test('acceptance check 9: a blank team name is flagged and not counted', async () => {
  await openPreview({
    rows: [
      createRow(),
      createRow({
        lineNumber: 2,
        name: '',
        errors: ['blank_name'],
        isIncludable: false,
      }),
    ],
  });

  expect(await screen.findByText('No team name')).toBeOnTheScreen();
  expect(screen.getByText('Line 2 · 12U')).toBeOnTheScreen();
  expect(screen.getByText('Import 1 team')).toBeOnTheScreen();
});

test('an import opens the division of its teams', async () => {
  const {server} = await openPreview();
  await pressText('Import 1 team');

  expect(await screen.findByText('Pool A')).toBeOnTheScreen();
  expect(server.findRequests(IMPORT_ROUTE)[0]?.body).toEqual({
    text: TEXT,
    createsPools: true,
  });
});

test('one tap creates every unknown division', async () => {
  const {expectSecondPreview} = await openPreview({
    unknownDivisions: ['10U', '14U'].map(createUnknownDivision),
  });
  await pressText('All baseball');

  const target = {kind: 'new', sport: 'baseball'};
  await expectSecondPreview({
    divisionChoices: [
      {name: '10U', target},
      {name: '14U', target},
    ],
  });
});

test('one tap maps an unknown division to an existing one', async () => {
  const {expectSecondPreview} = await openPreview({
    unknownDivisions: [createUnknownDivision('Majors')],
  });
  await pressText('Add to 12U');
  await expectSecondPreview({
    divisionChoices: [
      {name: 'Majors', target: {kind: 'existing', divisionId: 'division-1'}},
    ],
  });
});

test('a team on the waiting list can be included', async () => {
  const {expectSecondPreview} = await openPreview({
    rows: [createRow({errors: ['waiting_list']})],
    teamCount: 0,
  });
  await pressText('Include');
  await expectSecondPreview({rowChoices: [{lineNumber: 1, isIncluded: true}]});
});

test('ambiguous columns are chosen by the director', async () => {
  const {expectSecondPreview} = await openPreview({
    ambiguity: 'missing_header',
    rows: [],
    teamCount: 0,
    columnLabels: ['Emma', 'Cranes', '12U'],
    columnMapping: {division: 2},
  });
  fireEvent.press(screen.getByLabelText('Team, Choose'));
  await pressText('Cranes');
  await pressText('Use these columns');
  await expectSecondPreview({columnMapping: {name: 1, division: 2}});
});

test('a paste past the limit is refused at once', async () => {
  await pasteText('x'.repeat(2 * 1024 * 1024));
  expect(
    screen.getByText(/2,048 KB, and the limit is 1,024 KB/),
  ).toBeOnTheScreen();
});

test('an unclosed quote is explained with its line', async () => {
  const {server} = await pasteText('"Cranes');
  server.setRefusal(PREVIEW_ROUTE, 409, {
    code: 'unclosed_quote',
    lineNumber: 1,
  });
  await pressText('Preview');
  expect(
    await screen.findByText(/Line 1 has a quotation mark/),
  ).toBeOnTheScreen();
});

test('a preview without a connection keeps the paste', async () => {
  const {setOnline} = await pasteText(TEXT);
  await setOnline(false);
  await pressText('Preview');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Team list')).toHaveDisplayValue(TEXT);
});
