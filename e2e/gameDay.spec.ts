import {createEvent, type EventDefinition} from '../dev/demo/createEvent';
import {findGame, postResults} from '../dev/demo/playGames';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';
import {decodeQrCode, loadPrintout} from './support/printouts';
import {fetchSlip, fillRuns, sendFinalScore} from './support/slips';

const MAX_UPDATE_DELAY_MS = 5000;

const ONE_GAME_EVENT: EventDefinition = {
  fieldCount: 1,
  divisions: [{name: '12U', pools: [['Hawks', 'Owls']]}],
};

test('acceptance check 6: a slip score reaches a parent as unconfirmed and waits for the director', async ({
  page: parentPage,
  directorPage,
  director,
  openDevice,
}) => {
  const event = await createEvent(director, ONE_GAME_EVENT);
  const umpirePage = await openDevice();
  await umpirePage.goto((await fetchSlip(director, event)).url);
  await parentPage.goto(`/e/${event.code}`);
  await directorPage.goto(`/manage/${event.id}/reviews`);
  const parentCard = parentPage.getByTestId('game-card');
  await expect(parentCard).toBeVisible();
  await expect(directorPage.getByText('You’re all caught up')).toBeVisible();

  await sendFinalScore(umpirePage, {Hawks: 5, Owls: 3});

  await expect(parentCard.getByLabel(/Hawks 5.*Unconfirmed/)).toBeVisible({
    timeout: MAX_UPDATE_DELAY_MS,
  });
  const confirmButton = directorPage.getByRole('button', {
    name: /^Confirm: .*Hawks 5/,
  });
  await expect(confirmButton).toBeEnabled();
  await expectNoSeriousAxeViolation(directorPage);

  await confirmButton.click();

  await expect(parentCard.getByText('Final')).toBeVisible();
  await expect(umpirePage.getByText('Confirmed by the director')).toBeVisible();
});

test('acceptance check 7: the link of a rotated slip shows the invalid-slip message', async ({
  page,
  directorPage,
  director,
}) => {
  const event = await createEvent(director, ONE_GAME_EVENT);
  const oldSlip = await fetchSlip(director, event);
  await directorPage.goto(`/manage/${event.id}/slips`);
  await directorPage.getByRole('button', {name: 'Rotate: Field 1'}).click();
  await directorPage.getByRole('button', {name: 'Rotate slip'}).click();
  await expect(directorPage.getByText('Field 1 has a new slip.')).toBeVisible();

  await page.goto(oldSlip.url);

  await expect(page.getByText('This slip is no longer valid.')).toBeVisible();
});

test('the QR code on a printed slip opens its field', async ({
  page,
  directorPage,
  director,
}) => {
  const event = await createEvent(director, {...ONE_GAME_EVENT, fieldCount: 3});
  await directorPage.goto(`/manage/${event.id}/slips`);
  await expect(directorPage.getByText('Field 3')).toBeVisible();
  await expectNoSeriousAxeViolation(directorPage);
  await directorPage.getByRole('button', {name: 'Print all 3 slips'}).click();
  await loadPrintout(directorPage, page);

  await page.goto(
    await decodeQrCode(page.locator('.page', {hasText: 'Field 2'})),
  );

  await expect(page.getByRole('heading', {name: 'Field 2'})).toBeVisible();
});

test('each slip fits one Letter page, with names of 100 characters', async ({
  page,
  directorPage,
  director,
}) => {
  const name = 'Williamson'.padEnd(100, ' Memorial');
  const event = await createEvent(director, {
    divisions: [],
    lastStep: 'teams',
    name,
    venueName: name,
    fieldCount: 2,
  });
  await director.http.patch(`/fields/${event.venue.fields[0].id}`, {name});
  await directorPage.goto(`/manage/${event.id}/slips`);
  await directorPage.getByRole('button', {name: 'Print all 2 slips'}).click();
  await loadPrintout(directorPage, page);

  const pdf = await page.pdf({preferCSSPageSize: true});

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});

test('Replay after a corrected result restarts the live game with the right team', async ({
  directorPage,
  director,
}) => {
  const event = await createEvent(director, {
    divisions: [
      {
        name: '12U',
        pools: [
          ['Hawks', 'Owls'],
          ['Foxes', 'Bears'],
        ],
        tiers: [{name: 'Gold', poolRanks: [1]}],
      },
    ],
  });
  const poolGame = await findGame(director, event, ['Hawks', 'Owls']);
  await postResults(director, event, [
    {Hawks: 6, Owls: 4},
    {Foxes: 2, Bears: 1},
  ]);
  await directorPage.goto(`/manage/${event.id}/games`);
  await directorPage
    .getByRole('button', {name: 'Start: Foxes vs Hawks'})
    .click();
  await expect
    .poll(
      async () => (await findGame(director, event, ['Hawks', 'Foxes'])).status,
    )
    .toBe('live');
  await expectNoSeriousAxeViolation(directorPage);

  await directorPage.goto(`/manage/${event.id}/games/${poolGame.id}/score`);
  await fillRuns(directorPage, {Hawks: 4, Owls: 6});
  await expectNoSeriousAxeViolation(directorPage);
  await directorPage.getByRole('button', {name: 'Save final score'}).click();
  await expect(directorPage.getByText('Now: Foxes vs Hawks')).toBeVisible();
  await directorPage.getByRole('button', {name: 'Replay'}).click();
  await expect(directorPage.getByText('Score saved')).toBeVisible();

  await expect(async () => {
    expect(await findGame(director, event, ['Owls', 'Foxes'])).toMatchObject({
      status: 'scheduled',
    });
  }).toPass();
});

for (const {path, sheetButtonName} of [
  {path: 'games/new', sheetButtonName: 'Away team'},
  {path: 'announcements', sheetButtonName: 'Delete announcement'},
  {path: 'slips', sheetButtonName: 'Show the slip for Field 1'},
  {path: 'rulings', sheetButtonName: 'Coin flip'},
]) {
  test(`${path} and its sheet have no serious accessibility violation`, async ({
    directorPage: page,
    director,
  }) => {
    const event = await createEvent(director, ONE_GAME_EVENT);
    await postResults(director, event, [{Hawks: 2, Owls: 2}]);
    await director.http.post(`/events/${event.id}/announcements`, {
      text: 'Gates open at 7.',
    });
    await page.goto(`/manage/${event.id}/${path}`);
    const button = page.getByRole('button', {name: sheetButtonName});
    await button.waitFor();
    await expectNoSeriousAxeViolation(page);

    await button.click();
    await expect(
      page.getByRole('dialog').getByRole('heading'),
    ).toBeInViewport();
    await expectNoSeriousAxeViolation(page);
  });
}
