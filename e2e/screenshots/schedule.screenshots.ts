import {createEvent} from '../../dev/demo/createEvent';
import {POOL_DAY_EVENT} from '../../dev/demo/demoDefinitions';
import {
  createBracketDayEvent,
  createCompleteEvent,
} from '../../dev/demo/demoEvents';
import {fetchGames} from '../../dev/demo/playGames';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {LONG_NAME_EVENT} from '../support/longNameEvent';
import {failRequests, stallRequests} from '../support/network';
import {fetchSlip} from '../support/slips';

test('schedule with games in each status', async ({page, director}) => {
  const event = await createEvent(director, {
    ...POOL_DAY_EVENT,
    fieldCount: 2,
  });
  const [liveGame, finalGame, movedGame] = await fetchGames(director, event);
  const {http} = director;
  const slip = await fetchSlip(director, event);
  await http.post(`/slips/${slip.token}/scores`, {
    gameId: liveGame.id,
    homeRuns: 1,
    awayRuns: 3,
    isFinal: false,
  });
  await http.put(`/games/${finalGame.id}/score`, {homeRuns: 2, awayRuns: 8});
  const {data: field} = await http.post(`/events/${event.id}/fields`, {
    name: 'Field 3',
  });
  await http.patch(`/games/${movedGame.id}`, {fieldId: field.id});
  await page.clock.setSystemTime(liveGame.start);

  await page.goto(`/e/${event.code}`);
  await page
    .getByRole('button', {name: /^Follow /})
    .first()
    .click();
  await captureScreen(page, 'schedule/full');
});

test('schedule and venue on the second day', async ({page, director}) => {
  const event = await createBracketDayEvent(director);
  const liveGame = (await fetchGames(director, event)).find(
    game => game.status === 'live',
  );
  await page.clock.setSystemTime(liveGame.start);

  await page.goto(`/e/${event.code}`);
  await page.getByTestId('game-card').first().waitFor();
  await captureScreen(page, 'schedule/secondDay');

  await page.getByRole('button', {name: 'go to another day'}).click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'schedule/firstDay');

  await page.getByRole('button', {name: 'Field', exact: true}).click();
  await page.getByText('All fields').waitFor();
  await captureScreen(page, 'schedule/fieldFilter');
  await page.keyboard.press('Escape');

  await page.getByRole('checkbox', {name: 'My teams'}).click();
  await page.getByText('Which team is yours?').waitFor();
  await captureScreen(page, 'schedule/teamPicker');

  await page.getByRole('radio', {name: 'Blue Sox'}).click();
  await captureScreen(page, 'schedule/followedTeams');

  await page.getByRole('tab', {name: 'Venue'}).click();
  await captureScreen(page, 'venue/full');
  await page
    .getByRole('button', {name: /^Field \d/})
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'venue/fields');
});

test('schedule of a complete event', async ({page, director}) => {
  const event = await createCompleteEvent(director);
  await page.goto(`/e/${event.code}`);
  await page.getByTestId('game-card').first().waitFor();
  await captureScreen(page, 'schedule/complete');
});

test('schedule and venue with long names', async ({page, director}) => {
  const event = await createEvent(director, LONG_NAME_EVENT);
  await page.goto(`/e/${event.code}`);
  await page.getByTestId('game-card').first().waitFor();
  await captureScreen(page, 'schedule/longNames');

  await page.context().setOffline(true);
  await page.getByRole('checkbox', {name: 'Live'}).click();
  await captureScreen(page, 'schedule/offlineWithoutMatches');

  await page.getByRole('tab', {name: 'Venue'}).click();
  await captureScreen(page, 'venue/longNames');
});

test('schedule of a draft', async ({page, director, directorPage}) => {
  const event = await createEvent(director, {
    ...POOL_DAY_EVENT,
    lastStep: 'games',
  });
  await page.goto(`/e/${event.code}`);
  await page.getByText('Find a tournament').waitFor();
  await captureScreen(page, 'schedule/notFound');

  await directorPage.goto(`/e/${event.code}`);
  await directorPage.getByTestId('game-card').first().waitFor();
  await captureScreen(directorPage, 'schedule/preview');
});

test('schedule without games', async ({page, director}) => {
  const event = await createEvent(director, {
    ...POOL_DAY_EVENT,
    lastStep: 'teams',
  });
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
});
