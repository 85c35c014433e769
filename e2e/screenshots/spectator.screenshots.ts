import {createEvent} from '../../dev/demo/createEvent';
import {POOL_DAY_EVENT} from '../../dev/demo/demoDefinitions';
import {
  createBracketDayEvent,
  createCompleteEvent,
} from '../../dev/demo/demoEvents';
import {fetchGames} from '../../dev/demo/playGames';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';
import {doubleTextSize} from '../support/textSize';

const LONG_NAME_EVENT = {
  name: 'Greater Williamson County Memorial Day Invitational',
  startDayOffset: 1,
  divisions: [
    {
      name: '12U Open Select',
      pools: [
        [
          'Northwest Travis County Thunderbirds Red',
          'Dripping Springs Lady Rattlers Fastpitch',
        ],
      ],
      tiers: [{name: 'Championship', poolRanks: [1, 2]}],
    },
  ],
};

test('game day', async ({page, director}) => {
  const event = await createEvent(director, POOL_DAY_EVENT);
  const [finalGame, liveGame, movedGame] = await fetchGames(director, event);
  const {http} = director;
  await http.put(`/games/${finalGame.id}/score`, {homeRuns: 2, awayRuns: 8});
  await http.post(`/games/${liveGame.id}/start`);
  await http.patch(`/games/${movedGame.id}`, {
    start: new Date(Date.parse(movedGame.start) + 600_000),
  });
  await http.post(`/events/${event.id}/announcements`, {
    text: 'The north lot is full. Please use the east gate and follow the cones.',
  });
  await page.clock.setSystemTime(Date.parse(liveGame.start) + 300_000);

  await page.goto(`/e/${event.code}`);
  await page
    .getByRole('button', {name: /^Follow /})
    .nth(4)
    .click();
  await captureScreen(page, 'schedule/full');
  await page.keyboard.press('Escape');
  await page.getByRole('button', {name: 'Field', exact: true}).click();
  await page.getByText('All fields').waitFor();
  await captureScreen(page, 'schedule/field-filter');
  await page.keyboard.press('Escape');
  await page.getByRole('tab', {name: 'Venue'}).click();
  await captureScreen(page, 'venue/full');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByText('Recent').waitFor();
  await captureScreen(page, 'search/full');
  await page.getByRole('searchbox').fill(event.teams[0].name);
  await page.getByText(/\d tournament/).waitFor();
  await captureScreen(page, 'search/results');

  await page.goto(`/e/${event.code}/games/${movedGame.id}`);
  await page.getByText('Away', {exact: true}).waitFor();
  await captureScreen(page, 'game/moved');
  await page.getByText('Away', {exact: true}).click();
  await page.getByText('Bracket path').waitFor();
  await captureScreen(page, 'team/full');
  await page.getByText('See the bracket').scrollIntoViewIfNeeded();
  await captureScreen(page, 'team/bracket-path');
  await page.getByRole('button', {name: 'Calendar'}).click();
  await page.getByText('Google Calendar').waitFor();
  await captureScreen(page, 'team/calendar');
});

test('second day', async ({page, director}) => {
  const event = await createBracketDayEvent(director);
  await page.goto(`/e/${event.code}`);
  await page.getByTestId('game-card').first().waitFor();
  await captureScreen(page, 'schedule/second-day');
  await page.getByRole('button', {name: 'go to another day'}).click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'schedule/first-day');
});

test('complete event', async ({page, director}) => {
  const event = await createCompleteEvent(director);
  await page.goto(`/e/${event.code}`);
  await page.getByTestId('game-card').first().waitFor();
  await captureScreen(page, 'schedule/complete');
  await page.context().setOffline(true);
  await page.getByRole('checkbox', {name: 'Live'}).click();
  await captureScreen(page, 'schedule/offline-without-matches');
});

test('long names and large text', async ({page, director}) => {
  const event = await createEvent(director, LONG_NAME_EVENT);
  const [game] = await fetchGames(director, event);
  for (const [name, path, loadedText] of [
    ['schedule', `/e/${event.code}`, 'My teams'],
    ['venue', `/e/${event.code}/venue`, 'Directions'],
    ['game', `/e/${event.code}/games/${game.id}`, 'Directions'],
    ['team', `/e/${event.code}/teams/${game.homeTeamId}`, 'Bracket path'],
    ['search', '/', 'Recent'],
  ]) {
    await page.goto(path);
    await page.getByText(loadedText).waitFor();
    await captureScreen(page, `${name}/long-names`);
    await doubleTextSize(page);
    await captureScreen(page, `${name}/large-text`);
  }
});

test('empty, loading and error states', async ({page, director}) => {
  const event = await createEvent(director, {
    ...POOL_DAY_EVENT,
    lastStep: 'teams',
  });
  await page.goto(`/e/${event.code}`);
  await page.getByText('Find a tournament').waitFor();
  await captureScreen(page, 'schedule/not-found');
  await page.getByText('Find a tournament').click();
  await page.getByRole('searchbox').fill(event.code);
  await page.getByText('No tournaments match.').waitFor();
  await captureScreen(page, 'search/empty');
  await stallRequests(page, /events\?q=/);
  await page.getByRole('searchbox').fill('Hawks');
  await captureScreen(page, 'search/loading');

  await director.http.post(`/events/${event.id}/publish`);
  await stallRequests(page, '**/schedule');
  await page.goto(`/e/${event.code}`);
  await page.getByRole('tablist').waitFor();
  await captureScreen(page, 'schedule/loading');
  await failRequests(page, '**/schedule');
  await page.reload();
  await page.getByRole('button', {name: 'Try again'}).waitFor();
  await captureScreen(page, 'schedule/error');
  await page.unrouteAll();
  await page.reload();
  await page.getByText('The schedule isn’t out yet').waitFor();
  await captureScreen(page, 'schedule/empty');
  await page.route('**/*.js', route => route.abort());
  await page.getByText(event.teams[0].name).click();
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'team/error');
});
