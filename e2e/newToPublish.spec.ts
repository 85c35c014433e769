import {expect, test} from './support/fixtures';
import {createRegistrationExport, previewTeamList} from './support/teamImport';

test('48 teams in four divisions on two field sizes go from New to Publish', async ({
  directorPage: page,
}) => {
  test.slow();
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', {name}).last().click();
  await page.goto('/manage');
  await pressButton('New event');
  await page.getByLabel('Event name').fill('Harvest Classic');
  await page.getByLabel('First day').fill('2031-09-20');
  await page.getByLabel('Last day').fill('2031-09-21');
  await page.getByLabel('Venue name').fill('Lakeside Park');
  await page.getByLabel('Street address').fill('100 Lake Road');
  await page.getByLabel('City', {exact: true}).fill('Madison, WI');
  for (let fieldCount = 4; fieldCount < 8; fieldCount++) {
    await pressButton('Increase Number of fields');
  }
  await pressButton('Create and choose rules');
  await page.getByRole('radio', {name: 'USSSA'}).first().click();
  await pressButton(/^Use USSSA/);
  await pressButton(/^Done/);

  // The preset supplies each division's sport and game length.
  await pressButton('Import teams');
  await previewTeamList(page, createRegistrationExport());
  await pressButton('Create all 4');
  await pressButton('Import 48 teams');
  await pressButton('Pool games');
  await page.getByRole('radio', {name: 'A set number'}).click();
  await page.getByRole('switch', {name: 'Use for every division'}).click();
  await pressButton('Save');
  await pressButton(/^Done/);

  await pressButton('Add brackets');
  await pressButton('Add a bracket');
  await page.getByRole('switch', {name: 'Use for every division'}).click();
  await pressButton('Save bracket');
  await page.getByRole('heading', {name: 'Gold'}).waitFor();
  await pressButton(/^Back/);

  await pressButton('Field sizes');
  for (const [division, otherDivision, fieldNumbers] of [
    ['10U', '12U', [1, 2, 3, 4]],
    ['14U', '16U', [5, 6, 7, 8]],
  ] as const) {
    await pressButton(`${division} All fields`);
    for (const fieldNumber of fieldNumbers) {
      await page.getByRole('checkbox', {name: `Field ${fieldNumber}`}).click();
    }
    await pressButton('Save');
    await pressButton(`${otherDivision} All fields`);
    await pressButton(`Same as ${division}`);
    await pressButton('Save');
  }
  await pressButton(/^Done/);

  await pressButton('Start dry run');
  await expect(page.getByText(/^All \d+ games fit/)).toBeVisible();
  await pressButton(/^Apply \d+ games/);
  await pressButton(/^Publish$/);
  await pressButton('Publish event');

  await expect(
    page.getByText('Families can now find your event'),
  ).toBeVisible();
});
