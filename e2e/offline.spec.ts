import type {Page} from '@playwright/test';

import {createEvent} from '../dev/demo/createEvent';
import {type DirectorClient, signInDirector} from '../dev/demo/DirectorClient';
import {fetchGames, findGame} from '../dev/demo/playGames';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {
  addTeam,
  pressBack,
  saveTeamName,
  sendAnnouncement,
  signInThroughScreen,
} from './support/directorActions';
import {expect, test} from './support/fixtures';

test.use({serviceWorkers: 'allow', contextOptions: {reducedMotion: 'reduce'}});

const EVENT = {
  fieldCount: 3,
  divisions: [
    {
      name: '12U',
      pools: [['Hawks', 'Owls', 'Foxes']],
      tiers: [{name: 'Gold', poolRanks: [1, 2]}],
    },
  ],
};

async function waitForServiceWorker(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

async function fetchAnnouncementTexts({http}: DirectorClient, eventId: string) {
  const {data} = await http.get(`/events/${eventId}/announcements`);
  return data.announcements.map(({text}) => text).sort();
}

function createNames(prefix: string, count: number) {
  return Array.from({length: count}, (_, index) => `${prefix} ${index + 10}`);
}

/** Makes four writes on the Games screen: a start, a final score and two corrections. */
async function playGame(page: Page, away: string, home: string) {
  const getButton = action =>
    page.getByRole('button', {name: `${action}: ${away} vs ${home}`});

  await getButton('Start').click();
  for (const homeRuns of [1, 2, 3]) {
    await getButton('Score').click();
    await page.getByRole('textbox', {name: `${away} runs`}).fill('0');
    await page.getByRole('textbox', {name: `${home} runs`}).fill(`${homeRuns}`);
    await page.getByRole('button', {name: 'Save final score'}).click();
  }
  await expect(getButton('Edit score')).toBeVisible();
}

/** Drops the response to the fifth write request and revokes the session before the twelfth. */
async function injectFaults(page: Page, director: DirectorClient) {
  const idempotencyKeys: string[] = [];
  await page.context().route('**/api/v1/**', async route => {
    const key = route.request().headers()['idempotency-key'];
    const requestNumber = key && idempotencyKeys.push(key);
    if (requestNumber === 5) {
      await route.fetch();
      return route.abort();
    }
    if (requestNumber === 12) {
      await director.http.delete('/auth/sessions/current');
    }
    return route.continue();
  });
  return idempotencyKeys;
}

test('30 offline writes reach the server exactly once despite a reload and three faults', async ({
  director,
  directorPage: page,
  baseURL,
}) => {
  test.slow();
  const event = await createEvent(director, EVENT);
  const otherDevice = await signInDirector(baseURL!, director.email);
  const getTeamName = id => event.teams.find(team => team.id === id)!.name;
  const fetchPoolGames = async () =>
    (await fetchGames(otherDevice, event)).filter(({kind}) => kind === 'pool');
  const teamNames = ['Lynx', 'Otters', 'Wolves'];
  const announcements = createNames('Notice', 15);
  await page.goto(`/manage/${event.id}`);
  await waitForServiceWorker(page);

  await test.step('write while offline', async () => {
    await page.context().setOffline(true);
    await page.getByRole('button', {name: /^Games/}).click();
    for (const {awayTeamId, homeTeamId} of await fetchPoolGames()) {
      await playGame(page, getTeamName(awayTeamId), getTeamName(homeTeamId));
    }
    await pressBack(page);
    await page.getByRole('button', {name: 'Divisions and pools'}).click();
    for (const name of teamNames) {
      await addTeam(page, name);
    }
    await pressBack(page);
    await page.getByRole('button', {name: /^Announce/}).click();
    for (const text of announcements) {
      await sendAnnouncement(page, text);
    }
  });

  await test.step('reload at once, still offline', async () => {
    await page.reload();
    await page.getByRole('button', {name: '30 changes waiting'}).click();
  });

  await otherDevice.http.post(`/events/${event.id}/teams`, {
    divisionId: event.divisions[0].id,
    name: 'Otters',
  });
  const idempotencyKeys = await injectFaults(page, director);

  await test.step('reconnect and sign in again', async () => {
    await page.context().setOffline(false);
    await signInThroughScreen(page, director.email);
  });

  await test.step('correct the refused write', async () => {
    await expect(page.getByText('“Otters” is already in use')).toBeVisible();
    await expectNoSeriousAxeViolation(page);
    await page.getByRole('button', {name: 'Edit', exact: true}).click();
    await saveTeamName(page, 'Otters Blue');
    await pressBack(page);
    await expect(page.getByText('Everything is sent')).toBeVisible();
  });

  const {data: finalEvent} = await otherDevice.http.get(`/events/${event.id}`);
  expect(finalEvent.teams.map(({name}) => name).sort()).toEqual(
    ['Hawks', 'Owls', 'Foxes', 'Otters Blue', ...teamNames].sort(),
  );
  expect(await fetchPoolGames()).toMatchObject(
    Array(3).fill({status: 'final', homeRuns: 3, awayRuns: 0}),
  );
  expect(await fetchAnnouncementTexts(otherDevice, event.id)).toEqual(
    announcements,
  );
  // Each fault repeats one request.
  expect(new Set(idempotencyKeys).size).toBe(30);
  expect(idempotencyKeys).toHaveLength(33);
});

test('two offline tabs keep each other’s queued writes', async ({
  director,
  directorPage: firstTab,
}) => {
  const event = await createEvent(director, EVENT);
  const context = firstTab.context();
  const secondTab = await context.newPage();
  await firstTab.goto(`/manage/${event.id}/announcements`);
  await waitForServiceWorker(firstTab);
  await context.setOffline(true);
  await secondTab.goto(firstTab.url());

  await Promise.all([
    sendAnnouncement(firstTab, 'First tab'),
    sendAnnouncement(secondTab, 'Second tab'),
  ]);
  await expect(firstTab.getByText('2 changes waiting')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => fetchAnnouncementTexts(director, event.id))
    .toEqual(['First tab', 'Second tab']);
});

test('an Inbox item survives a second tab and an immediate offline reload', async ({
  page,
  context,
  director,
}) => {
  const event = await createEvent(director, {...EVENT, startDayOffset: 1});
  await page.goto(`/e/${event.code}`);
  const registration = page.waitForResponse(/\/follows\//);
  await page.getByRole('button', {name: 'Follow Hawks'}).first().click();
  await registration;
  await page.getByRole('tab', {name: /Inbox/}).click();
  await waitForServiceWorker(page);
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());

  const game = await findGame(director, event, ['Hawks', 'Owls']);
  const field = event.venue.fields.find(({id}) => id !== game.fieldId)!;
  await director.http.patch(`/games/${game.id}`, {fieldId: field.id});
  await expect(page.getByText('Hawks game moved').first()).toBeVisible();
  await context.setOffline(true);
  await Promise.all([page.reload(), secondTab.reload()]);

  await expect(page.getByText('Hawks game moved')).toHaveCount(1);
  await expect(secondTab.getByText('Hawks game moved')).toHaveCount(1);
});

test('every tab of an opened event is readable after an offline reload', async ({
  page,
  context,
  director,
}) => {
  const event = await createEvent(director, EVENT);
  await page.goto(`/e/${event.code}/venue`);
  await waitForServiceWorker(page);

  await context.setOffline(true);
  await page.reload();

  for (const [tabName, expectedText] of [
    ['Schedule', 'Hawks'],
    ['Standings', 'Foxes'],
    ['Brackets', '2nd Pool A'],
    ['Inbox', 'No news yet'],
    ['Venue', '400 Park Road'],
  ]) {
    await page.getByRole('tab', {name: tabName}).click();
    for (const text of [expectedText, 'Offline · last updated']) {
      await expect(
        page.getByText(text).filter({visible: true}).first(),
      ).toBeVisible();
    }
    await expect(page.getByText('You’re offline')).toHaveCount(0);
  }
});
