import {createEvent} from '../../dev/demo/createEvent';
import {createBracketDayEvent} from '../../dev/demo/demoEvents';
import {playGames} from '../../dev/demo/playGames';
import {
  DOUBLE_ELIMINATION_DIVISION,
  SIXTY_FOUR_TEAM_DIVISION,
} from '../support/bracketEvents';
import {
  captureFromText,
  captureLoadingAndError,
  captureWithText,
} from '../support/captureScene';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {pressButton} from '../support/pressButton';

const BRACKETS_URL = '**/api/v1/events/*/brackets';

test('public brackets', async ({page, director}) => {
  const event = await createBracketDayEvent(director);
  await page.goto(`/e/${event.code}/brackets`);
  await page.getByRole('radio', {name: '12U'}).click();
  await pressButton(page, 'Follow River Hawks');
  await captureWithText(page, 'Gold', 'brackets/full');
  await page.getByRole('radio', {name: '10U'}).click();
  await page.context().setOffline(true);
  await captureWithText(page, 'Offline', 'brackets/offline');
});

test('public brackets without games', async ({page, director}) => {
  const event = await createEvent(director, {
    divisions: [{name: '12U', pools: [['Hawks', 'Owls']]}],
  });
  await captureLoadingAndError(
    page,
    `/e/${event.code}/brackets`,
    BRACKETS_URL,
    'brackets',
  );
  await page.reload();
  await captureWithText(page, 'No brackets here', 'brackets/empty');
});

test('large brackets', async ({page, director}) => {
  const event = await createEvent(director, {
    dayCount: 3,
    fieldCount: 8,
    divisions: [SIXTY_FOUR_TEAM_DIVISION, DOUBLE_ELIMINATION_DIVISION],
  });
  await playGames(
    director,
    event,
    game => game.divisionId === event.divisions[1]?.id && game.kind === 'pool',
  );
  await page.goto(`/e/${event.code}/brackets`);
  await captureWithText(page, 'Round 1', 'brackets/64-teams');
  await page.getByRole('radio', {name: 'Quarterfinals'}).click();
  await captureScreen(page, 'brackets/late-rounds');
  await page.getByRole('radio', {name: '14U'}).click();
  await captureWithText(
    page,
    'Winners’ bracket',
    'brackets/double-elimination',
  );
  await captureFromText(page, 'Losers’ bracket', 'brackets/losers');
});
