import type {Page} from '@playwright/test';

import {createEvent} from '../dev/demo/createEvent';
import {postResults} from '../dev/demo/playGames';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';

const THREE_TEAM_DIVISION = {
  name: '12U',
  pools: [['Hawks', 'Owls', 'Foxes']],
  tiers: [{name: 'Gold', poolRanks: [1, 2]}],
};

/** Expects one tiebreaker note per team, in the order of `teamNames`. */
async function expectTiebreakerNotes(
  page: Page,
  note: string,
  teamNames: string[],
) {
  const notes = page.getByRole('button', {name: /Explain the tie/});
  for (const [index, teamName] of teamNames.entries()) {
    await expect(notes.nth(index)).toHaveAccessibleName(
      `${note}. Explain the tie for ${teamName}`,
    );
  }
}

test('acceptance check 8: the higher of two 2-1 teams cites head-to-head', async ({
  page,
  director,
}) => {
  const event = await createEvent(director, {
    presetId: 'usssa_baseball',
    divisions: [{name: '12U', pools: [['Hawks', 'Owls', 'Foxes', 'Bears']]}],
  });
  await postResults(director, event, [
    {Owls: 9, Hawks: 8},
    {Hawks: 1, Foxes: 0},
    {Hawks: 1, Bears: 0},
    {Owls: 9, Foxes: 8},
    {Bears: 9, Owls: 0},
    {Foxes: 0, Bears: 0},
  ]);

  await page.goto(`/e/${event.code}/standings`);
  await expectTiebreakerNotes(page, 'Head-to-head', ['Owls', 'Hawks']);
  await expectNoSeriousAxeViolation(page);
  await page.getByRole('button', {name: /Explain the tie for Owls/}).click();

  await expect(page.getByText('Why Owls are 1st')).toBeVisible();
  await expect(page.getByText('Head-to-head decided it')).toBeVisible();
  await expect(
    page.getByRole('link', {name: /USSSA Baseball.*Rule 4\.11/}),
  ).toBeVisible();
  await expectNoSeriousAxeViolation(page);
});

test('a coin flip recorded from Waiting on you reaches open standings', async ({
  page,
  directorPage,
  director,
}) => {
  const event = await createEvent(director, {divisions: [THREE_TEAM_DIVISION]});
  await postResults(director, event, [
    {Hawks: 1, Owls: 0},
    {Owls: 1, Foxes: 0},
    {Foxes: 1, Hawks: 0},
  ]);
  await page.goto(`/e/${event.code}/standings`);
  await expectTiebreakerNotes(page, 'Coin flip needed', [
    'Foxes',
    'Hawks',
    'Owls',
  ]);

  await directorPage.goto(`/manage/${event.id}/reviews`);
  await directorPage.getByRole('button', {name: /Settle the tie/}).click();
  await directorPage.getByRole('button', {name: 'Coin flip'}).click();
  await directorPage.getByRole('button', {name: 'Move Owls up'}).click();
  await directorPage.getByRole('button', {name: 'Save this order'}).click();

  await expectTiebreakerNotes(page, 'Coin flip', ['Foxes', 'Owls', 'Hawks']);
  await expectNoSeriousAxeViolation(directorPage);
});

test('What if shows the order and first bracket game for an imagined score', async ({
  page,
  director,
}) => {
  const event = await createEvent(director, {divisions: [THREE_TEAM_DIVISION]});
  await postResults(director, event, [
    {Hawks: 5, Owls: 2},
    {Owls: 4, Foxes: 1},
  ]);
  await page.goto(`/e/${event.code}/standings`);

  await page.getByRole('button', {name: /What if/}).click();
  await page.getByRole('radio', {name: 'Foxes'}).click();

  await expectTiebreakerNotes(page, 'Fewest runs allowed', [
    'Owls',
    'Foxes',
    'Hawks',
  ]);
  await expect(page.getByText('12U Gold W1-1 vs Foxes')).toBeVisible();
  await expect(page.getByText('Not the real standings.')).toBeInViewport();
  await expectNoSeriousAxeViolation(page);
});

test('a preset with an edited value appears on the public rules sheet', async ({
  page,
  directorPage,
  director,
}) => {
  const event = await createEvent(director, {divisions: [THREE_TEAM_DIVISION]});

  await directorPage.goto(`/manage/${event.id}/presets`);
  await directorPage.getByLabel('Search sanctioning bodies').fill('little');
  await directorPage
    .getByRole('radio', {name: /Little League Baseball/})
    .click();
  await expectNoSeriousAxeViolation(directorPage);
  await directorPage
    .getByRole('button', {name: 'Use Little League Baseball'})
    .click();
  await directorPage.getByRole('button', {name: 'Edit Time limit'}).click();
  await directorPage.getByRole('textbox', {name: 'Minutes'}).fill('75');
  await directorPage.getByRole('button', {name: 'Save'}).click();
  await expect(directorPage.getByRole('button', {name: 'Save'})).toBeHidden();
  await expectNoSeriousAxeViolation(directorPage);

  await page.goto(`/e/${event.code}/rules`);
  await expect(page.getByText('75 minutes')).toBeVisible();
  await expect(page.getByText('Director’s choice')).toHaveCount(1);
  await expect(
    page.getByText('15 after 3, 10 after 4', {exact: true}),
  ).toBeVisible();
  await expectNoSeriousAxeViolation(page);
});

test('reordering the tiebreakers changes the standings', async ({
  page,
  directorPage,
  director,
}) => {
  const event = await createEvent(director, {divisions: [THREE_TEAM_DIVISION]});
  await postResults(director, event, [
    {Hawks: 5, Owls: 2},
    {Owls: 4, Foxes: 1},
    {Foxes: 6, Hawks: 5},
  ]);

  await directorPage.goto(`/manage/${event.id}/rules/tiebreakers`);
  await directorPage
    .getByRole('button', {name: 'Move Most runs scored up'})
    .click();
  await expectNoSeriousAxeViolation(directorPage);
  await directorPage.getByRole('button', {name: 'Save'}).click();

  await page.goto(`/e/${event.code}/standings`);
  await expectTiebreakerNotes(page, 'Most runs scored', [
    'Hawks',
    'Foxes',
    'Owls',
  ]);
});
