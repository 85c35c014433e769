import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';

test('a director creates an event and reads it back in Event Setup', async ({
  directorPage: page,
}) => {
  await page.goto('/manage/new');
  await page.getByLabel('Event name').fill('Harvest Cup');
  await page.getByLabel('First day').fill('2031-09-20');
  await page.getByLabel('Venue name').fill('Lakeside Park');
  await page.getByLabel('Street address').fill('100 Lake Road');
  await page.getByLabel('City', {exact: true}).fill('Madison, WI');
  await page.getByLabel('Map pin').fill('43.0731° N, 89.4012° W');
  await page.getByLabel('Name of field 1').fill('North');
  await expectNoSeriousAxeViolation(page);

  const response = page.waitForResponse(
    candidate => candidate.status() === 201,
  );
  await page.getByRole('button', {name: 'Create and choose rules'}).click();
  const {id} = await (await response).json();
  await page.waitForURL(`/manage/${id}/**`);

  await page.goto(`/manage/${id}/setup`);
  await expect(page.getByLabel('Map pin')).toHaveValue('43.0731°, -89.4012°');
  await expect(page.getByRole('button', {name: 'Edit North'})).toBeVisible();
  await expectNoSeriousAxeViolation(page);
});

test('the browser asks before it unloads a form with unsaved text', async ({
  directorPage: page,
}) => {
  await page.goto('/manage/new');
  // A browser shows the prompt only after a user gesture.
  await page.getByLabel('Event name').click();
  await page.keyboard.type('Harvest Cup');

  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({runBeforeUnload: true}),
  ]);

  expect(dialog.type()).toBe('beforeunload');
});

test('a missing date is scrolled into view', async ({directorPage: page}) => {
  await page.goto('/manage/new');
  for (const label of ['Event name', 'Venue name', 'Street address', 'City']) {
    await page.getByLabel(label, {exact: true}).fill('Lakeside');
  }
  await page.getByLabel('Gate fee').click();

  await page.getByRole('button', {name: 'Create and choose rules'}).click();

  await expect(page.getByText('Choose a date.').first()).toBeInViewport();
});
