import {
  createScheduleDocument,
  listScheduleSheets,
} from '../../src/utils/print/createScheduleDocument';
import {createEventView, createGameView} from '../support/fixtures';

async function renderRows(groupKey: 'fieldId' | 'divisionId') {
  const event = createEventView();
  const subjects =
    groupKey === 'fieldId' ? event.venue.fields : event.divisions;
  const sheets = listScheduleSheets(subjects, [createGameView()], groupKey);
  const {pages} = await createScheduleDocument(event, sheets);
  return pages[0]!.markup.split('<tbody>')[1];
}

test('the rows of a field sheet do not repeat the field', async () => {
  const rows = await renderRows('fieldId');

  expect(rows).toContain('12U Pool A');
  expect(rows).not.toContain('Field 1');
});

test('the rows of a division sheet do not repeat the division', async () => {
  const rows = await renderRows('divisionId');

  expect(rows).toContain('Pool A');
  expect(rows).not.toContain('12U');
});
