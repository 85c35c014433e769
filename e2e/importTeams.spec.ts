import {readFile} from 'node:fs/promises';
import {createConnection, type RowDataPacket} from 'mysql2/promise';

import {createEvent} from '../dev/demo/createEvent';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {SERVER_LOG_PATH} from './support/startTestServer';
import {createRegistrationExport, previewTeamList} from './support/teamImport';

async function dumpDatabase() {
  const connection = await createConnection(process.env.E2E_DATABASE_URL!);
  const [tables] = await connection.query<RowDataPacket[]>('SHOW TABLES');
  const values = [];
  for (const table of tables) {
    const [rows] = await connection.query<RowDataPacket[]>(
      'SELECT * FROM ??',
      Object.values(table),
    );
    values.push(
      rows
        .flatMap(Object.values)
        .map(value => (Buffer.isBuffer(value) ? value.toString() : value)),
    );
  }
  await connection.end();
  return JSON.stringify(values);
}

test.beforeEach(async ({director, directorPage}) => {
  const event = await createEvent(director, {divisions: [], lastStep: 'teams'});
  await directorPage.goto(`/manage/${event.id}/import`);
});

test('three taps turn a paste of 48 teams into divisions and pools', async ({
  directorPage: page,
}) => {
  await previewTeamList(page, createRegistrationExport());
  await page.getByRole('button', {name: 'All softball'}).click();
  await page.getByRole('button', {name: 'Import 48 teams'}).click();

  await expect(page.getByText('4 divisions · 48 teams').last()).toBeVisible();
  await expect(
    page.getByRole('group', {name: /^Pool/}).getByText('4 teams'),
  ).toHaveCount(3);
});

test('the preview has no serious accessibility violation', async ({
  directorPage: page,
}) => {
  await previewTeamList(page, createRegistrationExport());
  await page.getByRole('radio', {name: 'Softball: 10U'}).click();
  await expect(
    page.getByRole('button', {name: 'Import 12 teams'}),
  ).toBeEnabled();
  await expectNoSeriousAxeViolation(page);
});

test('a preview of 1,000 rows renders only those near the viewport', async ({
  directorPage: page,
}) => {
  await previewTeamList(
    page,
    Array.from({length: 1000}, (_, index) => `Hawks ${index},12U`).join('\n'),
  );

  await expect(page.getByText('1,000 teams found')).toBeVisible();
  await expect(page.getByText('Hawks 0', {exact: true})).toBeVisible();
  expect(await page.getByText(/^Hawks \d+$/).count()).toBeLessThan(50);
});

test('children’s data reaches no database, log or device storage', async ({
  directorPage: page,
}) => {
  const childrenPattern =
    /Zephyrine|Quillfeather|Ottoline|Vandersloot|2015-03-04|2015-08-19|Pflugerville/i;
  await previewTeamList(
    page,
    [
      'First Name,Last Name,Team Name,Division Name,Birthdate,City',
      'Zephyrine,Quillfeather,Cedar Waxwings,12U Softball,2015-03-04,Pflugerville',
      'Ottoline,Vandersloot,Cedar Waxwings,12U Softball,2015-08-19,Pflugerville',
    ].join('\n'),
  );
  await page.getByRole('radio', {name: 'Create it'}).click();
  const importButton = page.getByRole('button', {name: 'Import 1 team'});
  await expect(importButton).toBeEnabled();
  const dumpDeviceStorage = async () =>
    JSON.stringify([
      await page.context().storageState({indexedDB: true}),
      await page.evaluate(() => [{...sessionStorage}, history.state]),
    ]);

  // An offline attempt must not put the paste in the write queue.
  await page.context().setOffline(true);
  await importButton.click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  expect(await dumpDeviceStorage()).not.toMatch(childrenPattern);
  await page.context().setOffline(false);
  await importButton.click();

  await expect.poll(dumpDeviceStorage).toContain('Cedar Waxwings');
  const database = await dumpDatabase();
  const serverLog = await readFile(SERVER_LOG_PATH, 'utf8');
  expect(database).toContain('Cedar Waxwings');
  expect(serverLog).toContain('/import-preview');
  expect(
    [await dumpDeviceStorage(), database, serverLog].map(
      dump => dump.match(childrenPattern)?.[0],
    ),
  ).toEqual([undefined, undefined, undefined]);
});
