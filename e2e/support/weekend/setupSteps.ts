import {expect, type Page} from '@playwright/test';
import {addHours} from 'date-fns';

import {getLocalDate} from '../../../src/utils/dateFormat';
import {pressBack} from '../directorActions';
import {pressButton} from '../pressButton';
import {createRegistrationExport, previewTeamList} from '../teamImport';
import {
  captureStep,
  expectText,
  selectDivision,
  submitSheet,
  type Weekend,
} from './weekendActions';

const FIELD_NUMBERS_BY_DIVISION = {
  '10U': [1, 2, 3, 4],
  '12U': [1, 2, 3, 4],
  '14U': [5, 6, 7, 8],
  '16U': [5, 6, 7, 8],
};

/** Creates a two-day draft that starts today in `timeZone`, and returns its id. */
export async function createDraft(page: Page, timeZone: string) {
  await page.goto('/manage');
  await pressButton(page, 'New event');
  const valuesByLabel = {
    'Event name': 'Harvest Classic',
    'First day': getLocalDate(Date.now(), timeZone),
    'Last day': getLocalDate(addHours(Date.now(), 24).getTime(), timeZone),
    'Venue name': 'Lakeside Park',
    'Street address': '100 Lake Road',
    City: 'Madison, WI',
  };
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, {exact: true}).fill(value);
  }
  for (let fieldCount = 4; fieldCount < 8; fieldCount++) {
    await pressButton(page, 'Increase Number of fields');
  }
  await pressButton(page, 'Create and choose rules');
  await page.getByRole('radio', {name: 'USSSA'}).first().click();
  await pressButton(page, /^Use USSSA/);
  await pressButton(page, /^Done/);
  await captureStep(page, '01-draft', 'Add your teams');
  return page.url().split('/').at(-1);
}

export async function importTeams(page: Page) {
  await pressButton(page, 'Import teams');
  await previewTeamList(page, createRegistrationExport());
  await pressButton(page, 'Create all 4');
  await pressButton(page, 'Import 48 teams');
  await pressButton(page, 'Pool games');
  await page.getByRole('radio', {name: 'A set number'}).click();
  await page.getByRole('switch', {name: 'Use for every division'}).click();
  await submitSheet(page, 'Save');

  // Two games each allow a three-way tie only in a pool of three.
  await pressButton(page, 'Balance pools');
  await pressButton(page, 'Increase Number of pools');
  await submitSheet(page, 'Make 4 pools');
  await captureStep(page, '02-pools', 'Pool D');
  await pressButton(page, /^Done/);
}

async function saveBracket(page: Page) {
  await pressButton(page, 'Save bracket');
  await expect(page).not.toHaveURL(/\/tier$/);
  await pressButton(page, /^Done/);
}

/** Adds a tier to 10U alone, then one to the other three divisions at once. */
export async function addBrackets(page: Page) {
  await pressButton(page, 'Add brackets');
  await pressButton(page, 'Add a bracket');
  await saveBracket(page);
  await captureStep(page, '03-checklist', '3 divisions have no bracket');

  await pressButton(page, 'Add brackets');
  await pressButton(page, 'Add a bracket');
  await page.getByRole('switch', {name: 'Use for every division'}).click();
  await captureStep(page, '03-every-division', 'Also adds it to 14U and 16U.');
  await saveBracket(page);
}

export async function assignFieldSizes(page: Page) {
  await pressButton(page, 'Scheduling limits');
  for (const [division, fieldNumbers] of Object.entries(
    FIELD_NUMBERS_BY_DIVISION,
  )) {
    await pressButton(page, `${division} All fields`);
    for (const fieldNumber of fieldNumbers) {
      await page.getByRole('checkbox', {name: `Field ${fieldNumber}`}).click();
    }
    await submitSheet(page, 'Save');
  }
  await captureStep(page, '04-field-sizes', 'Field 8');
  await pressBack(page);
}

export async function publishSchedule(page: Page) {
  await pressButton(page, 'Start dry run');
  await captureStep(page, '05-dry-run', 'All 70 games fit');
  await pressButton(page, 'Apply 70 games');
  await pressButton(page, /^Publish$/);
  await submitSheet(page, 'Publish event');
  await captureStep(page, '06-published', '0 of 70 games final');
}

/** Applies the dry run on screen to a published event. */
export async function applyDryRun(page: Page) {
  await pressButton(page, /^Apply \d+ game/);
  await submitSheet(page, 'Apply');
  await expectText(page, 'Move or score');
}

export async function withdrawTeam({directorPage: page}: Weekend) {
  await pressButton(page, 'Divisions and pools');
  await selectDivision(page, '14U');
  await pressButton(page, /^Iron Comets/);
  await pressButton(page, 'Withdraw team');
  await submitSheet(page, 'Withdraw team');
  await pressButton(page, /^Done/);
  await captureStep(page, '08-withdrawal', '2 teams are short of games');
  await pressButton(page, 'Find times');
  await captureStep(page, '09-make-up-game', '1 more game fits');
  await applyDryRun(page);
}
