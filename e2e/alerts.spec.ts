import type {Page} from '@playwright/test';

import {createEvent} from '../dev/demo/createEvent';
import {findGame} from '../dev/demo/playGames';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';

// These tests use the production push gateway against the real server.

async function createScenario(director) {
  const event = await createEvent(director, {
    startDayOffset: 1,
    fieldCount: 4,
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
  async function moveGame(teamNames: string[], fieldName: string) {
    const game = await findGame(director, event, teamNames);
    const {data: field} = await director.http.post(
      `/events/${event.id}/fields`,
      {name: fieldName},
    );
    await director.http.patch(`/games/${game.id}`, {fieldId: field.id});
  }
  return {event, moveGame};
}

async function followTeams(page: Page, eventCode: string, teamNames: string[]) {
  await page.goto(`/e/${eventCode}`);
  for (const teamName of teamNames) {
    const registration = page.waitForResponse(/\/follows\//);
    await page.getByRole('button', {name: `Follow ${teamName}`}).click();
    await registration;
  }
  await page.getByRole('tab', {name: /Inbox/}).click();
  await expect(page.getByText('No news yet')).toBeVisible();
}

test('acceptance check 4: a move reaches the Inbox and opens its game', async ({
  page,
  director,
}) => {
  const {event, moveGame} = await createScenario(director);
  await followTeams(page, event.code, ['Hawks']);

  await moveGame(['Hawks', 'Owls'], 'Stadium');
  await page.getByRole('button', {name: /Hawks game moved.*Stadium/}).click();

  await expect(page).toHaveURL(/\/games\//);
});

test('acceptance check 5: a score sends no message', async ({
  page,
  director,
}) => {
  const {event, moveGame} = await createScenario(director);
  await followTeams(page, event.code, ['Hawks', 'Foxes']);
  const game = await findGame(director, event, ['Hawks', 'Owls']);

  await director.http.put(`/games/${game.id}/score`, {
    homeRuns: 5,
    awayRuns: 3,
  });
  // Messages arrive in order, so one about the score would precede this one.
  await moveGame(['Foxes', 'Bears'], 'Stadium');

  await expect(page.getByText(/(Hawks|Foxes) game|game for/)).toHaveText([
    'Foxes game moved',
  ]);
});

test('a closed page that follows both teams gets each of their moves once', async ({
  page,
  director,
}) => {
  const {event, moveGame} = await createScenario(director);
  await followTeams(page, event.code, ['Hawks', 'Owls']);
  await page.goto('about:blank');

  await moveGame(['Hawks', 'Owls'], 'Stadium');
  await moveGame(['Foxes', 'Bears'], 'Annex');
  await moveGame(['Hawks', 'Owls'], 'Riverside');
  await page.goto(`/e/${event.code}/inbox`);

  await expect(page.getByText('game moved')).toHaveCount(2);
});

test('an announcement is unread until the Inbox is opened', async ({
  page,
  director,
  directorPage,
}) => {
  const {event} = await createScenario(director);
  await page.goto(`/e/${event.code}`);
  await directorPage.goto(`/manage/${event.id}/announcements`);

  await directorPage.getByLabel('Message').fill('<b>Lot</b> is 100% full');
  await directorPage.getByRole('button', {name: 'Send announcement'}).click();
  await page.getByRole('tab', {name: /Inbox.*1/}).click();

  await expect(page.getByText('<b>Lot</b> is 100% full').last()).toBeVisible();
  await expect(
    page.getByRole('tab', {name: 'Inbox', exact: true}),
  ).toBeVisible();
});

test('the Inbox has no serious accessibility violation', async ({
  page,
  director,
}) => {
  const {event, moveGame} = await createScenario(director);
  await followTeams(page, event.code, ['Hawks']);
  await moveGame(['Hawks', 'Owls'], 'Stadium');
  await expect(page.getByText('game moved')).toBeVisible();

  await expectNoSeriousAxeViolation(page);
});
