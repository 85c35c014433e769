import {playGames} from '../../../dev/demo/playGames';
import {pressButton} from '../pressButton';
import {
  captureStep,
  expectText,
  fetchPlayableGames,
  leaveGames,
  pressGameAction,
  selectDivision,
  submitScore,
  submitSheet,
  type Weekend,
} from './weekendActions';

/** Posts a bracket score in reverse, starts the winner's next game, then corrects the score. */
export async function correctScore(weekend: Weekend) {
  const {directorPage: page, parentPage} = weekend;
  const [game] = await fetchPlayableGames(weekend, '12U');
  await pressGameAction(weekend, game, 'Score');
  await submitScore(weekend, game, 7, 4);
  await leaveGames(page);

  const nextGame = (await fetchPlayableGames(weekend, '12U')).find(
    ({awayTeamId, homeTeamId}) =>
      [awayTeamId, homeTeamId].includes(game.awayTeamId),
  );
  await pressGameAction(weekend, nextGame!, 'Start');
  await leaveGames(page);
  await expectText(page, '1 live');

  await pressGameAction(weekend, game, 'Edit score');
  await submitScore(weekend, game, 4, 7);
  await captureStep(page, '22-correction', 'One game has already started');
  await pressButton(page, /^Replay/);
  await leaveGames(page);

  await parentPage.getByRole('tab', {name: 'Brackets'}).click();
  await selectDivision(parentPage, '12U');
  await captureStep(parentPage, '23-parent-bracket', 'Semifinals');
}

export async function closeEvent({
  directorPage: page,
  parentPage,
  director,
  event,
}: Weekend) {
  await playGames(director, event);
  await pressButton(page, /^Finish$/);
  await captureStep(page, '24-close', 'Ready to close');
  await pressButton(page, 'Close event');
  await submitSheet(page, 'Close and publish placings');
  await expectText(page, 'Its final placings are public');

  await parentPage.getByRole('tab', {name: 'Schedule'}).click();
  await pressButton(parentPage, 'Champions and final placings');
  await captureStep(parentPage, '25-parent-placings', /Gold champions/);
  await pressButton(page, /^Back$/);
}

export async function duplicateEvent({directorPage: page}: Weekend) {
  await pressButton(page, 'Run it again');
  await pressButton(page, 'Create draft');
  await captureStep(page, '26-duplicate', 'Build the schedule');
}
