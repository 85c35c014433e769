import type {Page} from '@playwright/test';

import {createEvent, type DivisionDefinition} from '../dev/demo/createEvent';
import type {DirectorClient} from '../dev/demo/DirectorClient';
import {findGame, type GameResult, postResults} from '../dev/demo/playGames';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {fillRuns} from './support/slips';

const DIVISION: DivisionDefinition = {
  name: '12U',
  pools: [
    ['Hawks', 'Owls', 'Foxes'],
    ['Bears', 'Wolves', 'Lynx'],
  ],
};

const LATER_POOL_RESULTS: GameResult[] = [
  {Hawks: 6, Foxes: 1},
  {Owls: 4, Foxes: 3},
  {Bears: 7, Wolves: 2},
  {Bears: 3, Lynx: 0},
  {Wolves: 9, Lynx: 8},
];

/** Pool play is over, and Hawks and Owls are in the final. */
async function createEventWithFinal(director: DirectorClient) {
  const tiers = [{name: 'Gold', poolRanks: [1, 2]}];
  const event = await createEvent(director, {
    divisions: [{name: '12U', pools: [['Hawks', 'Owls']], tiers}],
  });
  await postResults(director, event, [{Hawks: 5, Owls: 2}]);
  return event;
}

async function addSuggestedTier(page: Page, expectedSummary: string) {
  await page.getByRole('button', {name: 'Add a bracket'}).click();
  await expect(page.getByText(expectedSummary)).toBeVisible();
  await page.getByRole('button', {name: 'Save bracket'}).click();
}

test('a two-tier division is played from its first pool game to Close', async ({
  page,
  directorPage,
  director,
}) => {
  const event = await createEvent(director, {
    dayCount: 2,
    divisions: [DIVISION],
    lastStep: 'teams',
  });
  const eventPath = `/events/${event.id}`;

  async function enterScore(result: GameResult) {
    const game = await findGame(director, event, Object.keys(result));
    await directorPage.goto(`/manage/${event.id}/games/${game.id}/score`);
    await fillRuns(directorPage, result);
    await directorPage.getByRole('button', {name: 'Save final score'}).click();
    await expect(directorPage).not.toHaveURL(/score$/);
  }

  await test.step('add Gold and Silver, and publish', async () => {
    await directorPage.goto(`/manage/${event.id}/brackets`);
    await addSuggestedTier(directorPage, '4 teams · 3 games');
    await expect(
      directorPage.getByRole('button', {name: /No games yet 4 teams/}),
    ).toBeVisible();
    await addSuggestedTier(directorPage, '2 teams · 1 game');
    await expect(
      directorPage.getByRole('heading', {name: 'Silver'}),
    ).toBeVisible();
    const {data: plan} = await director.http.post(`${eventPath}/dry-run`, {});
    await director.http.post(`${eventPath}/apply`, {planHash: plan.planHash});
    await director.http.post(`${eventPath}/publish`, {});
  });

  await test.step('pool play fills both brackets on an open page', async () => {
    await page.goto(`/e/${event.code}/brackets`);
    await expect(page.getByText('2nd Pool B')).toBeVisible();
    await enterScore({Hawks: 5, Owls: 2});
    await postResults(director, event, LATER_POOL_RESULTS);
    await expect(
      page.getByRole('button', {name: /^Wolves versus Hawks.*Gold W1-1/}),
    ).toBeVisible();
    await expect(
      page.getByRole('button', {name: /^Lynx versus Foxes.*Silver W1-1/}),
    ).toBeVisible();
  });

  await test.step('winners advance to the final', async () => {
    await postResults(director, event, [
      {Hawks: 4, Wolves: 1},
      {Owls: 6, Bears: 5},
      {Lynx: 2, Foxes: 0},
    ]);
    await expect(
      page.getByRole('button', {name: /^Owls versus Hawks.*Gold W2-1/}),
    ).toBeVisible();
    await enterScore({Owls: 3, Hawks: 2});
  });

  await test.step('Close publishes the placings', async () => {
    await directorPage.goto(`/manage/${event.id}/close`);
    await directorPage.getByRole('button', {name: 'Close event'}).click();
    await directorPage
      .getByRole('button', {name: 'Close and publish placings'})
      .click();
    await expect(directorPage.getByText('This event is closed')).toBeVisible();
    await page.goto(`/e/${event.code}`);
    await page
      .getByRole('button', {name: 'Champions and final placings'})
      .click();
    await expect(page.getByRole('button', {name: / place, /})).toHaveText([
      /1st.*Owls/,
      /2nd.*Hawks/,
      /3rd.*Wolves/,
      /3rd.*Bears/,
      /1st.*Lynx/,
      /2nd.*Foxes/,
    ]);
    await expectNoSeriousAxeViolation(page);
  });
});

test('the bracket screens have no serious accessibility violation', async ({
  directorPage,
  director,
}) => {
  const event = await createEventWithFinal(director);
  const final = await findGame(director, event, ['Hawks', 'Owls']);
  const managePath = `/manage/${event.id}`;
  const loadedTextByPath = {
    [`/e/${event.code}/brackets`]: 'Championship',
    [`${managePath}/brackets`]: 'Championship',
    [`${managePath}/brackets/${final.divisionId}/tier?tierId=${final.tierId}`]:
      'Championship',
    [`${managePath}/games/${final.id}/teams`]: 'Away team',
    [`${managePath}/close`]: 'Not ready yet',
    [`${managePath}/duplicate`]: 'Starts fresh',
    [`${managePath}/print`]: 'Event poster',
  };

  for (const [path, loadedText] of Object.entries(loadedTextByPath)) {
    await directorPage.goto(path);
    await expect(directorPage.getByText(loadedText)).toBeVisible();
    await expectNoSeriousAxeViolation(directorPage);
  }
});

test('a followed team is highlighted in its bracket', async ({
  page,
  director,
}) => {
  const event = await createEventWithFinal(director);
  await page.goto(`/e/${event.code}/brackets`);

  await page.getByLabel('Follow Owls').click();

  await expect(page.getByTestId('followed-team')).toHaveText([/Owls/]);
});
