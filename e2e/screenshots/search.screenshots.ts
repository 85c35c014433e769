import {createEvent} from '../../dev/demo/createEvent';
import {POOL_DAY_EVENT, UPCOMING_EVENT} from '../../dev/demo/demoDefinitions';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {LONG_NAME_EVENT} from '../support/longNameEvent';
import {failRequests, stallRequests} from '../support/network';

const SEARCH_URL = /\/events\?q=/;

test('suggestions and results', async ({page, director}) => {
  for (const definition of [POOL_DAY_EVENT, UPCOMING_EVENT, LONG_NAME_EVENT]) {
    await createEvent(director, definition);
  }
  await page.goto('/');
  await page.getByText('Latest tournaments').waitFor();
  await captureScreen(page, 'search/suggestions');

  await page.getByRole('searchbox').fill('Rattlers');
  await page.getByText(/\d tournament/).waitFor();
  await captureScreen(page, 'search/results');

  await page.getByRole('searchbox').fill('Zephyrs');
  await page.getByText('No tournaments match.').waitFor();
  await captureScreen(page, 'search/noMatches');
});

test('search without data', async ({page}) => {
  await page.route(SEARCH_URL, route =>
    route.fulfill({json: {events: [], hasMore: false}}),
  );
  await page.goto('/');
  await page.getByText('Every game, in your pocket').waitFor();
  await captureScreen(page, 'search/empty');

  await stallRequests(page, SEARCH_URL);
  await page.getByRole('searchbox').fill('Hawks');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'search/loading');

  await failRequests(page, SEARCH_URL);
  await page.getByRole('searchbox').fill('Owls');
  await page.getByText('This didn’t load').waitFor();
  await captureScreen(page, 'search/error');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('Foxes');
  await page.getByText('You’re offline').first().waitFor();
  await captureScreen(page, 'search/offline');
});

test('unknown address', async ({page}) => {
  await page.goto('/unknown');
  await page.getByText('Find a tournament').waitFor();
  await captureScreen(page, 'search/unknownAddress');
});
