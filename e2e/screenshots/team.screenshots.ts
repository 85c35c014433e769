import {createEvent} from '../../dev/demo/createEvent';
import {POOL_DAY_EVENT} from '../../dev/demo/demoDefinitions';
import {
  createCompleteEvent,
  createPoolDayEvent,
} from '../../dev/demo/demoEvents';
import {fetchGames} from '../../dev/demo/playGames';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {LONG_NAME_EVENT} from '../support/longNameEvent';

test('team on game day', async ({page, director}) => {
  const event = await createPoolDayEvent(director);
  const liveGame = (await fetchGames(director, event)).find(
    game => game.status === 'live',
  );
  await page.goto(`/e/${event.code}/teams/${liveGame.homeTeamId}`);
  await page.getByText('Follow', {exact: true}).click();
  await page.getByText('Bracket path').waitFor();
  await captureScreen(page, 'team/live');

  await page.getByRole('button', {name: 'Calendar'}).click();
  await page.getByText('Google Calendar').waitFor();
  await captureScreen(page, 'team/calendar');
  await page.keyboard.press('Escape');

  await page.getByText('Full schedule').scrollIntoViewIfNeeded();
  await captureScreen(page, 'team/bracketPath');
});

test('teams of a complete event', async ({page, director}) => {
  const event = await createCompleteEvent(director);
  const {data} = await director.http.get(`/events/${event.id}/placings`);
  await page.goto(`/e/${event.code}/teams/${data.placings[0].teamId}`);
  await page.getByText('Champions', {exact: true}).waitFor();
  await captureScreen(page, 'team/champion');

  await page.goto(`/e/${event.code}/teams/${data.placings[1].teamId}`);
  await page.getByText('2nd place', {exact: true}).waitFor();
  await captureScreen(page, 'team/runnerUp');
});

test('team with a long name', async ({page, director}) => {
  const event = await createEvent(director, LONG_NAME_EVENT);
  await page.goto(`/e/${event.code}/teams/${event.teams[0].id}`);
  await page.getByText('Bracket path').waitFor();
  await captureScreen(page, 'team/longNames');
});

test('withdrawn team', async ({page, director}) => {
  const event = await createEvent(director, POOL_DAY_EVENT);
  const [team] = event.teams;
  await director.http.post(`/teams/${team.id}/withdraw`);
  await page.goto(`/e/${event.code}/teams/${team.id}`);
  await page.getByText('has withdrawn').waitFor();
  await captureScreen(page, 'team/withdrawn');
});

test('team without games', async ({page, director}) => {
  const event = await createEvent(director, {
    ...POOL_DAY_EVENT,
    lastStep: 'teams',
  });
  await director.http.post(`/events/${event.id}/publish`);
  await page.goto(`/e/${event.code}`);
  await page.getByText('The schedule isn’t out yet').waitFor();

  await page.route('**/*.js', route => route.abort());
  await page.getByText('Blaze').click();
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'team/error');

  await page.unrouteAll();
  await page.getByRole('button', {name: 'Try again'}).click();
  await page.getByText('No games yet').waitFor();
  await captureScreen(page, 'team/empty');
});
