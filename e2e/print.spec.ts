import {createEvent, type EventDefinition} from '../dev/demo/createEvent';
import {playGames} from '../dev/demo/playGames';
import {expect, test} from './support/fixtures';
import {decodeQrCode, loadPrintout} from './support/printouts';

const MARKUP_NAME = '<i>"100%" & O\'Neil</i> ⚾';

const EVENT: EventDefinition = {
  name: MARKUP_NAME,
  fieldCount: 1,
  divisions: [
    {
      name: MARKUP_NAME,
      pools: [[MARKUP_NAME, 'Owls']],
      tiers: [{name: MARKUP_NAME, poolRanks: [1, 2]}],
    },
  ],
};

for (const name of ['Event poster', 'Schedule by field']) {
  test(`the QR code on "${name}" opens the event`, async ({
    page,
    directorPage,
    director,
  }) => {
    const event = await createEvent(director, EVENT);
    await directorPage.goto(`/manage/${event.id}/print`);
    await directorPage.getByRole('button', {name}).click();
    await loadPrintout(directorPage, page);

    // A screen has too few pixels for the code in a page header.
    await page.addStyleTag({content: 'header svg { width: 3in; }'});

    await page.goto(await decodeQrCode(page.locator('svg')));

    await expect(page.getByRole('heading', {name: event.name})).toBeVisible();
  });
}

test('names that contain markup stay text in every printout', async ({
  page,
  directorPage,
  director,
}) => {
  const event = await createEvent(director, EVENT);
  await playGames(director, event);

  for (const name of [
    'Event poster',
    'Schedule by field',
    'Schedule by division',
    'Brackets',
    'Rules sheet',
  ]) {
    await directorPage.goto(`/manage/${event.id}/print`);
    await directorPage.getByRole('button', {name}).click();
    await loadPrintout(directorPage, page);

    await expect(page.locator('body')).toContainText(MARKUP_NAME);
    await expect(page.locator('i')).toHaveCount(0);
  }
});
