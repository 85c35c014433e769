import {readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';

import {createEvent, type DivisionDefinition} from '../dev/demo/createEvent';
import type {DirectorClient} from '../dev/demo/DirectorClient';
import {fetchGames, postResults} from '../dev/demo/playGames';
import type {EventView} from '../src/services/generated/api';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {measureScriptBytes} from './support/measureScriptBytes';
import {failRequests} from './support/network';
import {fetchSlip, fillRuns, sendFinalScore} from './support/slips';
import {SERVER_LOG_PATH} from './support/startTestServer';

const MAX_SCRIPT_BYTES = 150_000;
const SCORES_URL = '**/slips/*/scores';

/** Opens the slip of an event whose one game is between Hawks and Owls. */
async function openSlip(
  page: Page,
  director: DirectorClient,
  division: Partial<DivisionDefinition> = {},
) {
  const event = await createEvent(director, {
    fieldCount: 1,
    divisions: [{name: '12U', pools: [['Hawks', 'Owls']], ...division}],
  });
  const slip = await fetchSlip(director, event);
  await page.goto(slip.url);
  await expect(page.getByRole('heading', {name: 'Field 1'})).toBeVisible();
  return {event, slip};
}

/** Returns the stored status with the runs and defensive outs of Hawks. */
async function fetchHawksResult(director: DirectorClient, event: EventView) {
  const [game] = await fetchGames(director, event);
  const side = game.homeTeamId === event.teams[0].id ? 'home' : 'away';
  return {
    status: game.status,
    runs: game[`${side}Runs`],
    outs: game[`${side}DefensiveOuts`],
  };
}

async function waitUntilSent(page: Page) {
  await expect(page.getByText('Sent', {exact: true})).toBeVisible();
}

test('an umpire starts a game and sends a running score with the stepper', async ({
  page,
  director,
}) => {
  const {event} = await openSlip(page, director);
  await page.getByRole('button', {name: 'Start game'}).click();
  await waitUntilSent(page);
  await page.getByRole('button', {name: 'Add a run for Hawks'}).dblclick();
  await page.getByRole('button', {name: 'Update live score'}).click();
  await waitUntilSent(page);

  expect(await fetchHawksResult(director, event)).toMatchObject({
    status: 'live',
    runs: 2,
  });
  await expectNoSeriousAxeViolation(page);
});

test('a final names the winner and is not sent without confirmation', async ({
  page,
  director,
}) => {
  const {event} = await openSlip(page, director);
  await fillRuns(page, {Hawks: 3, Owls: 12});
  await page.getByRole('button', {name: 'Submit final score'}).click();

  await expect(page.getByRole('dialog', {name: 'Owls win 12–3'})).toBeVisible();
  await page.getByRole('button', {name: 'Go back'}).click();
  await expect(page.getByLabel('Owls runs')).toHaveValue('12');
  expect(await fetchHawksResult(director, event)).toMatchObject({
    status: 'scheduled',
  });
});

test('a final asks for innings where the tiebreakers need them', async ({
  page,
  director,
}) => {
  const {event} = await openSlip(page, director, {
    tiebreakerSetId: 'little_league_baseball_2002',
  });
  await sendFinalScore(page, {Hawks: 5, Owls: 3});
  await expect(page.getByText('Enter innings from')).toHaveCount(2);
  await page.getByLabel('Hawks innings').fill('5.2');
  await page.getByLabel('Owls innings').fill('6');
  await page.getByRole('button', {name: 'Send final score'}).click();
  await waitUntilSent(page);

  expect(await fetchHawksResult(director, event)).toMatchObject({outs: 17});
});

test('an unsent final is retried until the server accepts it', async ({
  page,
  director,
}) => {
  const {event} = await openSlip(page, director);
  await failRequests(page, SCORES_URL);
  await Promise.all([
    page.waitForResponse(SCORES_URL),
    sendFinalScore(page, {Hawks: 5, Owls: 3}),
  ]);
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await page.unroute(SCORES_URL);
  await waitUntilSent(page);

  expect(await fetchHawksResult(director, event)).toMatchObject({
    status: 'final_unconfirmed',
    runs: 5,
  });
});

test.describe('with the service worker', () => {
  test.use({serviceWorkers: 'allow'});

  test('an unsent final survives a reload without a connection', async ({
    page,
    context,
    director,
  }) => {
    const {event} = await openSlip(page, director);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await sendFinalScore(page, {Hawks: 5, Owls: 3});
    await page.reload();
    await expect(page.getByText('Not sent yet')).toBeVisible();
    await context.setOffline(false);
    await waitUntilSent(page);

    expect(await fetchHawksResult(director, event)).toMatchObject({runs: 5});
  });
});

test('the new slip sends a score that the rotated slip could not', async ({
  page,
  context,
  director,
}) => {
  const {event, slip} = await openSlip(page, director);
  await failRequests(page, SCORES_URL);
  await sendFinalScore(page, {Hawks: 5, Owls: 3});
  const {data: newSlip} = await director.http.post(
    `/fields/${slip.fieldId}/slip-rotations`,
  );
  await page.unroute(SCORES_URL);
  await expect(page.getByText('This slip is no longer valid.')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Hawks 5');

  const secondTab = await context.newPage();
  await secondTab.goto(newSlip.url);
  await waitUntilSent(secondTab);
  expect(await fetchHawksResult(director, event)).toMatchObject({runs: 5});
});

test('the slip of the next field sends a score left unsent on the previous one', async ({
  page,
  director,
}) => {
  const event = await createEvent(director, {
    fieldCount: 2,
    divisions: [{name: '12U', pools: [['Hawks', 'Owls']]}],
  });
  await page.goto((await fetchSlip(director, event, 0)).url);
  await failRequests(page, SCORES_URL);
  await sendFinalScore(page, {Hawks: 5, Owls: 3});

  await page.goto((await fetchSlip(director, event, 1)).url);
  await expect(page.getByRole('alert')).toContainText('Hawks 5');
  await page.unroute(SCORES_URL);

  await expect(page.getByRole('alert')).toBeHidden();
  expect(await fetchHawksResult(director, event)).toMatchObject({runs: 5});
});

test('a game can still be started after the final dialog is closed', async ({
  page,
  director,
}) => {
  await openSlip(page, director);

  await page.getByRole('button', {name: 'Submit final score'}).click();
  await page.getByRole('button', {name: 'Go back'}).click();

  await expect(page.getByRole('button', {name: 'Start game'})).toBeVisible();
});

test('a score that arrives after confirmation is shown as not accepted', async ({
  page,
  director,
}) => {
  const {event} = await openSlip(page, director);
  await failRequests(page, SCORES_URL);
  await sendFinalScore(page, {Hawks: 5, Owls: 3});
  await postResults(director, event, [{Hawks: 6, Owls: 3}]);
  await page.unroute(SCORES_URL);

  await expect(page.getByRole('alert')).toContainText(
    'The director already confirmed this game.',
  );
  expect(await fetchHawksResult(director, event)).toMatchObject({runs: 6});
});

test('the token is in no server log and no Referer header', async ({
  page,
  director,
}) => {
  const referers: string[] = [];
  page.on('request', request => referers.push(request.headers().referer ?? ''));
  const {slip} = await openSlip(page, director);
  await sendFinalScore(page, {Hawks: 5, Owls: 3});
  await waitUntilSent(page);
  await page.request.get(`/api/v1/slips/${slip.token}/unknown`);

  const [, secret] = slip.token.split('.');
  const serverLog = readFileSync(SERVER_LOG_PATH, 'utf8');
  expect(serverLog).toContain('/slips/{token}/scores');
  expect([serverLog, ...referers].join()).not.toContain(secret);
});

test('the slip page loads at most 150 kB of JavaScript with brotli', async ({
  page,
  director,
}) => {
  await openSlip(page, director);

  const byteCount = await measureScriptBytes(page);

  console.log(`Slip page: ${byteCount} bytes of JavaScript`);
  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThanOrEqual(MAX_SCRIPT_BYTES);
});
