import type {Page} from '@playwright/test';

import {createEvent} from '../dev/demo/createEvent';
import type {DirectorClient} from '../dev/demo/DirectorClient';
import {fetchGames} from '../dev/demo/playGames';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';

/** Opens the first of two games that share one field, at 8:00 AM and 9:45 AM. */
async function openFirstGame(director: DirectorClient, page: Page) {
  const event = await createEvent(director, {
    startDayOffset: 1,
    fieldCount: 1,
    divisions: [
      {
        name: '12U',
        pools: [
          ['Hawks', 'Owls'],
          ['Foxes', 'Bears'],
        ],
      },
    ],
  });
  const [first, second] = await fetchGames(director, event);
  await page.goto(`/manage/${event.id}/games/${first!.id}/edit`);
  const secondHomeName = event.teams.find(
    team => team.id === second!.homeTeamId,
  )!.name;
  return {event, first: first!, second: second!, secondHomeName};
}

test('a move onto an occupied field names the blocking game', async ({
  director,
  directorPage: page,
}) => {
  const {secondHomeName} = await openFirstGame(director, page);
  await page.getByLabel('Start time').fill('09:00');

  await expect(page.getByText('The field is taken by')).toContainText(
    secondHomeName,
  );
  await expectNoSeriousAxeViolation(page);
});

test('two games swap their time slots', async ({
  director,
  directorPage: page,
}) => {
  const {event, first, second, secondHomeName} = await openFirstGame(
    director,
    page,
  );
  await page.getByRole('button', {name: 'Swap with another game'}).click();
  await page.getByRole('radio', {name: secondHomeName}).click();
  await page.getByRole('button', {name: 'Save both moves'}).click();

  await expect
    .poll(() => fetchGames(director, event))
    .toMatchObject([
      {id: second.id, start: first.start},
      {id: first.id, start: second.start},
    ]);
});
