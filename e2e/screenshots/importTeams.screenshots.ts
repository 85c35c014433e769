import {createEvent} from '../../dev/demo/createEvent';
import {
  captureFromText,
  captureSheet,
  captureWithText,
} from '../support/captureScene';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {createRegistrationExport, previewTeamList} from '../support/teamImport';

const FLAGGED_ROWS = [
  'Summer Slam entries',
  'Team,Club,City,Division,Status,Coach',
  'River Hawks,North Club,Austin,12U,Active,',
  'Old Hickory Generals East Coast Sox Navy,Old Hickory Youth Baseball Association,Nashville,12u,Active,',
  ',North Club,Waco,12U,Active,',
  'river hawks,,,U12,Active,',
  'Prairie Fire,,Temple,10U,Waiting List,',
  'Iron Owls,,Hutto,12U (AA),Active,',
].join('\n');

test('import into an empty draft', async ({director, directorPage: page}) => {
  const event = await createEvent(director, {divisions: [], lastStep: 'teams'});
  await page.goto(`/manage/${event.id}/import`);
  await page.getByLabel('Team list').waitFor();
  await captureScreen(page, 'import/empty');

  await previewTeamList(page, 'River Hawks,12U\n"Blue Sox,12U\nIron Owls,12U');
  await captureWithText(page, 'quotation mark', 'import/refused');

  await previewTeamList(page, createRegistrationExport());
  await captureWithText(page, '48 teams found', 'import/new-divisions');

  await page.getByRole('button', {name: 'All softball'}).click();
  await captureWithText(page, '48 teams ready', 'import/ready');

  await page.getByRole('button', {name: 'Import 48 teams'}).click();
  await page.getByRole('group', {name: 'Pool A'}).waitFor();
  await captureScreen(page, 'import/imported');
});

test('import with flagged rows and ambiguous columns', async ({
  director,
  directorPage: page,
}) => {
  const event = await createEvent(director, {
    divisions: [
      {name: '10U', pools: []},
      {name: '12U', pools: []},
    ],
    lastStep: 'teams',
  });
  await page.goto(`/manage/${event.id}/import`);
  await previewTeamList(page, FLAGGED_ROWS);
  await captureWithText(page, '3 teams found', 'import/flagged');
  await captureFromText(page, /^Columns$/, 'import/flagged-columns');
  await captureFromText(page, 'Won’t be imported', 'import/flagged-rows');
  await captureSheet(page, ['Change columns'], 'import/columns');

  await page.getByRole('button', {name: 'Edit list'}).click();
  await previewTeamList(page, '881\tRiver Hawks\t12U\tWhite\tNavy\tNorth Club');
  await captureWithText(page, 'Which column is which?', 'import/ambiguous');

  await page.getByRole('button', {name: 'Edit list'}).click();
  await page.context().setOffline(true);
  await previewTeamList(page, FLAGGED_ROWS);
  await captureWithText(page, 'This needs a connection', 'import/offline');
});
