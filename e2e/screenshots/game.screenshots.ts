import {createEvent} from '../../dev/demo/createEvent';
import {POOL_DAY_EVENT} from '../../dev/demo/demoDefinitions';
import {createPoolDayEvent} from '../../dev/demo/demoEvents';
import {fetchGames} from '../../dev/demo/playGames';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {LONG_NAME_EVENT} from '../support/longNameEvent';
import {stallRequests} from '../support/network';

test('game in each status', async ({page, director}) => {
  const event = await createPoolDayEvent(director);
  const games = await fetchGames(director, event);
  const [moved, postponed, cancelled] = games
    .filter(game => game.kind === 'pool')
    .slice(-3);
  await director.http.post(`/games/${postponed.id}/postpone`, {});
  await director.http.post(`/games/${cancelled.id}/cancel`, {});
  const {data: field} = await director.http.post(`/events/${event.id}/fields`, {
    name: 'Stadium',
  });
  await director.http.patch(`/games/${moved.id}`, {fieldId: field.id});
  const gamesByScene = {
    live: games.find(game => game.status === 'live'),
    unconfirmed: games.find(game => game.status === 'final_unconfirmed'),
    final: games.find(game => game.status === 'final'),
    moved,
    unfilled: games.at(-1),
    postponed,
    cancelled,
  };

  for (const [scene, game] of Object.entries(gamesByScene)) {
    await page.goto(`/e/${event.code}/games/${game.id}`);
    await page.getByText('Rules sheet').waitFor();
    await captureScreen(page, `game/${scene}`);
  }
});

test('game with long names', async ({page, director}) => {
  const event = await createEvent(director, LONG_NAME_EVENT);
  const [game] = await fetchGames(director, event);
  await page.goto(`/e/${event.code}/games/${game.id}`);
  await page.getByText('Directions').waitFor();
  await captureScreen(page, 'game/longNames');
});

test('game without data', async ({page, director}) => {
  const event = await createEvent(director, POOL_DAY_EVENT);
  await stallRequests(page, '**/schedule');
  await page.goto(`/e/${event.code}/games/unknown`);
  await page.getByText(event.name).waitFor();
  await captureScreen(page, 'game/loading');

  await page.unrouteAll();
  await page.reload();
  await page.getByText('See the schedule').waitFor();
  await captureScreen(page, 'game/removed');
});
