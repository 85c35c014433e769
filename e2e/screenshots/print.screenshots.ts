import path from 'node:path';

import {createEvent} from '../../dev/demo/createEvent';
import {DRAFT_EVENT} from '../../dev/demo/demoDefinitions';
import {playGames} from '../../dev/demo/playGames';
import {PROJECT_ROOT} from '../../dev/scripts/devServer';
import {
  DOUBLE_ELIMINATION_DIVISION,
  SIXTY_FOUR_TEAM_DIVISION,
} from '../support/bracketEvents';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {loadPrintout} from '../support/printouts';

const PRINTOUTS = {
  poster: 'Event poster',
  fields: 'Schedule by field',
  divisions: 'Schedule by division',
  brackets: 'Brackets',
  rules: 'Rules sheet',
};

test('printouts', async ({page, directorPage, director}) => {
  const event = await createEvent(director, {
    dayCount: 3,
    fieldCount: 8,
    presetId: 'usssa_baseball',
    divisions: [SIXTY_FOUR_TEAM_DIVISION, DOUBLE_ELIMINATION_DIVISION],
  });
  await playGames(
    director,
    event,
    game => game.kind === 'pool' || game.label === 'W1-1',
  );

  for (const [fileName, name] of Object.entries(PRINTOUTS)) {
    await directorPage.goto(`/manage/${event.id}/print`);
    await directorPage.getByRole('button', {name}).click();
    if (fileName !== 'poster') {
      await directorPage.getByRole('radio', {name: 'Print all'}).click();
    }
    await loadPrintout(directorPage, page);
    await page.pdf({
      path: path.join(PROJECT_ROOT, `screenshots/print/${fileName}.pdf`),
      preferCSSPageSize: true,
    });
  }
  await captureScreen(directorPage, 'print/full');
  await directorPage.getByRole('button', {name: PRINTOUTS.fields}).click();
  await captureScreen(directorPage, 'print/choice');
});

test('print screen of a draft', async ({directorPage, director}) => {
  const event = await createEvent(director, {
    ...DRAFT_EVENT,
    lastStep: 'teams',
  });
  await directorPage.goto(`/manage/${event.id}/print`);
  await expect(directorPage.getByText('Event poster')).toBeVisible();
  await captureScreen(directorPage, 'print/draft');
});
