import path from 'node:path';

import {createEvent} from '../../dev/demo/createEvent';
import {DRAFT_EVENT} from '../../dev/demo/demoDefinitions';
import {playGames} from '../../dev/demo/playGames';
import {PROJECT_ROOT} from '../../dev/scripts/devServer';
import {
  DOUBLE_ELIMINATION_DIVISION,
  SIXTY_FOUR_TEAM_DIVISION,
} from '../support/bracketEvents';
import {captureLoadingAndError, captureWithText} from '../support/captureScene';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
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
      await pressButton(directorPage, 'Print all');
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
  await captureLoadingAndError(
    directorPage,
    `/manage/${event.id}/print`,
    '**/api/v1/events/*/schedule',
    'print',
  );
  await directorPage.reload();
  await captureWithText(directorPage, 'Event poster', 'print/draft');
});
