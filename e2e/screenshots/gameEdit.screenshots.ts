import {createEvent, VENUE_TIME_ZONE} from '../../dev/demo/createEvent';
import {fetchGames} from '../../dev/demo/playGames';
import {getLocalTime} from '../../src/utils/dateFormat';
import {captureWithText} from '../support/captureScene';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

const EVENT = {
  startDayOffset: 1,
  fieldCount: 3,
  divisions: [
    {
      name: '12U',
      pools: [
        [
          'River Hawks',
          'Blue Sox',
          'Prairie Fire',
          'Old Hickory Generals East Coast Sox Navy',
        ],
      ],
    },
  ],
};

test('game edit', async ({director, directorPage: page}) => {
  const event = await createEvent(director, EVENT);
  const [game] = await fetchGames(director, event);
  await page.goto(`/manage/${event.id}/games/${game!.id}/edit`);
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'game-edit/full');

  await page.getByLabel('Start time').fill('06:30');
  await captureWithText(page, 'Worth a second look', 'game-edit/warning');

  await page.getByRole('button', {name: 'Postpone'}).click();
  await captureWithText(page, 'Postpone this game?', 'game-edit/postpone');
  await page.keyboard.press('Escape');

  const {start} = (await fetchGames(director, event)).at(-1)!;
  await page
    .getByLabel('Start time')
    .fill(getLocalTime(start!, VENUE_TIME_ZONE));
  await page.getByText('That time won’t work').waitFor();
  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'game-edit/refused');

  await page.getByRole('button', {name: 'Swap with another game'}).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'game-edit/choose-swap');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await captureScreen(page, 'game-edit/swap');

  await page.context().setOffline(true);
  await page
    .getByRole('button', {name: 'Change time or field'})
    .first()
    .click();
  await page.getByLabel('Start time').fill('19:00');
  await captureWithText(
    page,
    'We can’t check for clashes',
    'game-edit/offline',
  );
});

test('game edit of a missing or final game', async ({
  director,
  directorPage: page,
}) => {
  const event = await createEvent(director, EVENT);
  await page.goto(`/manage/${event.id}/games/${event.id}/edit`);
  await captureWithText(page, 'isn’t on the schedule', 'game-edit/missing');

  const [game] = await fetchGames(director, event);
  await director.http.put(`/games/${game!.id}/score`, {
    homeRuns: 5,
    awayRuns: 3,
  });
  await page.goto(`/manage/${event.id}/games/${game!.id}/edit`);
  await captureWithText(page, 'has a final score', 'game-edit/final');
});

test('game create', async ({director, directorPage: page}) => {
  const event = await createEvent(director, EVENT);
  await page.goto(`/manage/${event.id}/games/new`);
  await captureWithText(page, 'Away team', 'game-edit/create-empty');

  for (const side of ['Away team', 'Home team']) {
    await page.getByRole('button', {name: side}).click();
    await page.getByRole('dialog').getByRole('radio').last().click();
  }
  await page.getByRole('radio', {name: 'Field'}).first().click();
  await captureScreen(page, 'game-edit/create');
});
