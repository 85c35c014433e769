import {expect} from '@playwright/test';

import {playGames} from '../../../dev/demo/playGames';
import {pressBack, sendAnnouncement} from '../directorActions';
import {pressButton} from '../pressButton';
import {sendFinalScore} from '../slips';
import {applyDryRun} from './setupSteps';
import {
  captureStep,
  expectText,
  fetchPlayableGames,
  getName,
  leaveGames,
  pressGameAction,
  selectDivision,
  submitScore,
  submitSheet,
  type Weekend,
} from './weekendActions';

const FOLLOWED_TEAM_NAME = 'Lake Otters';

export async function followTeam({parentPage: page, event}: Weekend) {
  await page.goto('/');
  await page
    .getByPlaceholder('Team, club, city or event code')
    .fill(event.code);
  await pressButton(page, event.name);
  await page.getByRole('tab', {name: 'Standings'}).click();
  await selectDivision(page, '16U');
  await pressButton(page, `Follow ${FOLLOWED_TEAM_NAME}`);
  await page.getByRole('tab', {name: 'Schedule'}).click();
  await page.getByRole('checkbox', {name: 'My teams'}).click();
  await captureStep(page, '07-parent-schedule', FOLLOWED_TEAM_NAME);
}

export async function confirmSlipScore(weekend: Weekend) {
  const {directorPage: page, umpirePage, event} = weekend;
  const [game] = await fetchPlayableGames(weekend, '14U');
  const awayName = getName(event.teams, game.awayTeamId);
  const homeName = getName(event.teams, game.homeTeamId);
  await pressButton(page, 'Field slips');
  await pressButton(
    page,
    `Show the slip for ${getName(event.venue.fields, game.fieldId)}`,
  );
  await umpirePage.goto(await page.getByText(/^http.*\/s\//).innerText());
  await page.keyboard.press('Escape');
  await pressBack(page);

  // The slip opens at the field's first game, which can be another division's.
  await expectText(umpirePage, 'Submit final score');
  const card = umpirePage
    .locator('section')
    .getByRole('button')
    .filter({hasText: awayName})
    .filter({hasText: homeName});
  if (await card.isVisible()) {
    await card.click();
  }
  await sendFinalScore(umpirePage, {[awayName]: 3, [homeName]: 8});
  await captureStep(umpirePage, '10-slip', 'The director will confirm it');

  await pressButton(page, /^Review$/);
  await captureStep(page, '11-slip-review', '1 score from an umpire');
  await pressButton(page, /^Confirm:/);
  await expectText(page, 'You’re all caught up');
  await pressBack(page);
}

export async function recordForfeit(weekend: Weekend) {
  const {directorPage: page} = weekend;
  const [game] = await fetchPlayableGames(weekend, '12U');
  await pressGameAction(weekend, game, 'Score');
  await pressButton(page, 'Record a forfeit');
  await pressButton(page, /^Forfeit by/);
  await captureStep(page, '12-forfeit', /^Forfeit$/);
  await leaveGames(page);
}

/** Postpones both games of the followed team, then reschedules them with a dry run. */
export async function rescheduleAfterRain(weekend: Weekend) {
  const {directorPage: page, parentPage, event} = weekend;
  await pressButton(page, 'Message families');
  await sendAnnouncement(page, 'Rain delay. New game times will follow.');
  await pressBack(page);

  const games = (await fetchPlayableGames(weekend, '16U')).filter(game =>
    [game.awayTeamId, game.homeTeamId].some(
      id => getName(event.teams, id) === FOLLOWED_TEAM_NAME,
    ),
  );
  for (const game of games) {
    await pressGameAction(weekend, game, 'Move');
    await pressButton(page, /^Postpone$/);
    await submitSheet(page, 'Postpone game');
    await leaveGames(page);
  }
  await captureStep(parentPage, '13-parent-postponed', /^Postponed$/);
  await captureStep(page, '14-postponed', '2 games have no time');

  await pressButton(page, 'Find times');
  await captureStep(page, '15-new-times', '2 more games fit');
  await applyDryRun(page);
  await parentPage.getByRole('tab', {name: 'Inbox'}).click();
  await captureStep(parentPage, '16-parent-inbox', 'game has a new time');
}

/** Scores a 10U pool so that team `index` beats team `index + 1` by `winningRuns[index]` to 0. */
async function scoreCircularTie(
  weekend: Weekend,
  poolName: string,
  winningRuns: number[],
) {
  const {directorPage, event} = weekend;
  const games = (await fetchPlayableGames(weekend, '10U')).filter(
    game => getName(event.pools, game.poolId) === poolName,
  );
  const teamIds = event.teams
    .filter(team => team.poolId === games[0].poolId)
    .map(team => team.id);
  for (const game of games) {
    const awayIndex = teamIds.indexOf(game.awayTeamId!);
    const homeIndex = teamIds.indexOf(game.homeTeamId!);
    const isAwayWin = (awayIndex + 1) % teamIds.length === homeIndex;
    await pressGameAction(weekend, game, 'Score');
    await submitScore(
      weekend,
      game,
      isAwayWin ? winningRuns[awayIndex] : 0,
      isAwayWin ? 0 : winningRuns[homeIndex],
    );
    await leaveGames(directorPage);
  }
}

export async function explainThreeWayTie(weekend: Weekend) {
  const {parentPage: page} = weekend;
  await scoreCircularTie(weekend, 'Pool A', [2, 4, 6]);
  await page.getByRole('tab', {name: 'Standings'}).click();
  await selectDivision(page, '10U');
  await expect(page.getByText('1-1-0')).toHaveCount(3);
  await page.getByRole('button', {name: 'Explain the tie'}).first().click();
  await captureStep(page, '17-three-way-tie', /runs allowed.* decided it/i);
  await page.keyboard.press('Escape');
}

export async function flipCoin(weekend: Weekend) {
  const {directorPage: page, parentPage, director, event} = weekend;
  await scoreCircularTie(weekend, 'Pool B', [3, 3, 3]);
  await playGames(director, event, game => game.kind === 'pool');
  await captureStep(page, '18-pending-tie', /^1 tie$/);
  await pressButton(page, /^Review$/);
  await pressButton(page, 'Settle the tie');
  await captureStep(page, '19-ruling', 'Registration date');
  await pressButton(page, 'Flip for me');
  await submitSheet(page, 'Flip now');
  await captureStep(page, '20-coin-flip', 'Flipped by Homestand');
  await pressBack(page);
  await expectText(page, 'You’re all caught up');
  await pressBack(page);
  await captureStep(parentPage, '21-parent-standings', /^Coin flip$/);
}
