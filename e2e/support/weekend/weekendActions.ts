import {expect, type Page} from '@playwright/test';

import type {DirectorClient} from '../../../dev/demo/DirectorClient';
import {fetchGames, isPlayable} from '../../../dev/demo/playGames';
import type {EventView, GameView} from '../../../src/services/generated/api';
import {captureWithText} from '../captureScene';
import {pressBack} from '../directorActions';
import {pressButton} from '../pressButton';
import {fillRuns} from '../slips';

/** Each step starts and ends with `directorPage` on the event's dashboard. */
export interface Weekend {
  event: EventView;
  /** Reads games and posts routine scores. Every other write uses a screen. */
  director: DirectorClient;
  directorPage: Page;
  parentPage: Page;
  umpirePage: Page;
}

const SCROLL_STEP_PIXELS = 500;

/** Presses a button of the open sheet and waits until the sheet closes. */
export async function submitSheet(page: Page, name: string | RegExp) {
  await page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function expectText(page: Page, text: string | RegExp) {
  await expect(
    page.getByText(text).filter({visible: true}).first(),
  ).toBeVisible();
}

export async function captureStep(
  page: Page,
  name: string,
  expectedText: string | RegExp,
) {
  await captureWithText(page, expectedText, `whole-weekend/${name}`);
}

export async function selectDivision(page: Page, name: string) {
  await page.getByRole('radio', {name, exact: true}).click();
}

export function getName(
  items: {id: string; name: string}[],
  id: string | null,
) {
  return items.find(item => item.id === id)!.name;
}

/** The result is in schedule order. */
export async function fetchPlayableGames(
  {director, event}: Weekend,
  divisionName: string,
) {
  return (await fetchGames(director, event)).filter(
    game =>
      isPlayable(game) &&
      getName(event.divisions, game.divisionId) === divisionName,
  );
}

/** Opens Games from the dashboard, filters it to the field of `game` and presses `action` on its card. */
export async function pressGameAction(
  {directorPage: page, event}: Weekend,
  game: GameView,
  action: string,
) {
  await pressButton(page, 'Move or score');
  await pressButton(page, /^Field(,|$)/);
  await page
    .getByRole('radio', {name: getName(event.venue.fields, game.fieldId)})
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();

  // The list renders only the games near the viewport.
  const button = page
    .getByRole('button', {
      name: `${action}: ${getName(event.teams, game.awayTeamId)} vs ${getName(event.teams, game.homeTeamId)}`,
    })
    .last();
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, -10 * SCROLL_STEP_PIXELS);
  await expect(async () => {
    await button.click({trial: true, timeout: 2000}).catch(async error => {
      await page.mouse.wheel(0, SCROLL_STEP_PIXELS);
      throw error;
    });
  }).toPass({timeout: 30_000});
  await button.click();
}

export async function submitScore(
  {directorPage: page, event}: Weekend,
  game: GameView,
  awayRuns: number,
  homeRuns: number,
) {
  await fillRuns(page, {
    [getName(event.teams, game.awayTeamId)]: awayRuns,
    [getName(event.teams, game.homeTeamId)]: homeRuns,
  });
  await pressButton(page, 'Save final score');
}

/** Waits until a form has returned to Games, then goes back to the dashboard. */
export async function leaveGames(page: Page) {
  await expect(page).toHaveURL(/\/games$/);
  await pressBack(page);
}
