import {createEvent} from '../dev/demo/createEvent';
import {fetchGames, findGame, postResults} from '../dev/demo/playGames';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {LONG_NAME_EVENT} from './support/longNameEvent';
import {doubleTextSize} from './support/textSize';

const LONG_TEAM_NAME = 'Northwest Travis County Thunderbirds Red';
const EVENT = {
  startDayOffset: 1,
  divisions: [
    {
      name: '12U',
      pools: [['Hawks', 'Owls', 'Foxes', LONG_TEAM_NAME]],
      tiers: [{name: 'Gold', poolRanks: [1, 2]}],
    },
  ],
};

test('a tab keeps its URL and title after a reload', async ({
  page,
  director,
}) => {
  const event = await createEvent(director, EVENT);
  await page.goto(`/e/${event.code}`);
  await page.getByRole('tab', {name: 'Venue'}).click();
  await expect(page).toHaveURL(`/e/${event.code}/venue`);

  await page.reload();

  await expect(page.getByRole('button', {name: 'Directions'})).toBeVisible();
  await expect(page).toHaveTitle(`Venue · ${event.name} · Homestand`);
});

test('the page title of a game names its teams', async ({page, director}) => {
  const event = await createEvent(director, EVENT);
  const game = await findGame(director, event, ['Hawks', 'Owls']);

  await page.goto(`/e/${event.code}/games/${game.id}`);

  await expect(page).toHaveTitle(/^(Hawks vs Owls|Owls vs Hawks) · Homestand$/);
});

test('Back from a deep link to a team opens its event', async ({
  page,
  director,
}) => {
  const event = await createEvent(director, EVENT);
  await page.goto(`/e/${event.code}/teams/${event.teams[0].id}`);
  await expect(page.getByRole('heading', {name: 'Hawks'})).toBeVisible();

  await page.getByRole('button', {name: 'Back'}).click();

  await expect(
    page.getByRole('tab', {name: 'Schedule', selected: true}),
  ).toBeVisible();
  await expect(page).toHaveURL(`/e/${event.code}`);
});

test('the schedule opens at the current games', async ({page, director}) => {
  const event = await createEvent(director, {...EVENT, fieldCount: 1});
  const lastGame = (await fetchGames(director, event)).findLast(
    game => game.start,
  );
  await page.clock.setFixedTime(lastGame.start);

  await page.goto(`/e/${event.code}`);

  await expect(page.getByText('12U Gold W1-1')).toBeInViewport();
});

test('game cards fit 320 points at 200% text', async ({page, director}) => {
  const event = await createEvent(director, EVENT);
  await page.setViewportSize({width: 320, height: 640});
  await page.goto(`/e/${event.code}`);
  const card = page
    .getByTestId('game-card')
    .filter({hasText: LONG_TEAM_NAME})
    .first();
  await card.waitFor();

  await doubleTextSize(page);

  await expect
    .poll(() =>
      card.evaluate(element => element.scrollWidth - element.clientWidth),
    )
    .toBe(0);
});

test('a team name keeps its words whole at 200% text', async ({
  page,
  director,
}) => {
  const event = await createEvent(director, {
    divisions: [{name: '12U', pools: [['Copperheads', 'Owls']]}],
  });
  await postResults(director, event, [{Copperheads: 12, Owls: 10}]);
  await page.goto(`/e/${event.code}`);
  const measureHeight = async (name: string) =>
    (await page.getByText(name).boundingBox()).height;
  await page.getByText('Owls').waitFor();

  await doubleTextSize(page);

  await expect
    .poll(() => measureHeight('Copperheads'))
    .toBe(await measureHeight('Owls'));
});

test('the header shows a long name in full at 200% text', async ({
  page,
  director,
}) => {
  const event = await createEvent(director, LONG_NAME_EVENT);
  await page.goto(`/e/${event.code}`);
  const heading = page.getByRole('heading', {name: event.name});
  await heading.waitFor();

  await doubleTextSize(page);

  expect(
    await heading.evaluate(
      element => element.scrollHeight - element.clientHeight,
    ),
  ).toBeLessThanOrEqual(1);
});

for (const [screenName, subpath, loadedText] of [
  ['the schedule', '', '12U Pool A'],
  ['the venue', '/venue', 'Rules sheet'],
  ['a game', '/games/:gameId', 'Away'],
  ['a team', '/teams/:teamId', 'Bracket path'],
]) {
  test(`${screenName} has no serious accessibility violation in either theme`, async ({
    page,
    director,
  }) => {
    const event = await createEvent(director, EVENT);
    const [game] = await fetchGames(director, event);
    await director.http.put(`/games/${game.id}/score`, {
      homeRuns: 5,
      awayRuns: 3,
    });
    const path = subpath
      .replace(':gameId', game.id)
      .replace(':teamId', game.homeTeamId);
    await page.goto(`/e/${event.code}${path}`);
    await page.getByText(loadedText, {exact: true}).first().waitFor();

    await expectNoSeriousAxeViolation(page);
    await page.emulateMedia({colorScheme: 'dark'});
    await expectNoSeriousAxeViolation(page);
  });
}

test('search results have no serious accessibility violation', async ({
  page,
  director,
}) => {
  const event = await createEvent(director, EVENT);
  await page.goto('/');

  await page.getByRole('searchbox').fill(event.code);
  await page.getByText('1 tournament').waitFor();

  await expectNoSeriousAxeViolation(page);
});

test('a sheet has no serious accessibility violation', async ({
  page,
  director,
}) => {
  const event = await createEvent(director, EVENT);
  await page.goto(`/e/${event.code}`);

  await page.getByRole('checkbox', {name: 'My teams'}).click();
  await expect(page.getByRole('radio', {name: 'Owls'})).toBeInViewport();

  await expectNoSeriousAxeViolation(page);
});

test('every schedule filter fits a 320-point screen', async ({
  page,
  director,
}) => {
  const event = await createEvent(director, {
    divisions: [...EVENT.divisions, {name: '14U', pools: [['Bears', 'Lions']]}],
  });
  await page.setViewportSize({width: 320, height: 640});

  await page.goto(`/e/${event.code}`);

  await expect(page.getByRole('checkbox', {name: 'Live'})).toBeInViewport({
    ratio: 1,
  });
});
