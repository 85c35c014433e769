import type {Page} from '@playwright/test';

import type {DirectorClient} from '../../dev/demo/DirectorClient';
import type {GameResult} from '../../dev/demo/playGames';
import type {EventView, FieldSlipsView} from '../../src/services/generated/api';

export async function fetchSlip(
  {http}: DirectorClient,
  event: EventView,
  fieldIndex = 0,
) {
  const {data} = await http.get<FieldSlipsView>(`/events/${event.id}/slips`);
  return data.slips[fieldIndex];
}

/** Types the runs into the score form of a slip or a director. */
export async function fillRuns(page: Page, result: GameResult) {
  for (const [teamName, runs] of Object.entries(result)) {
    await page
      .getByRole('textbox', {name: `${teamName} runs`, exact: true})
      .fill(String(runs));
  }
}

export async function sendFinalScore(umpirePage: Page, result: GameResult) {
  await fillRuns(umpirePage, result);
  await umpirePage.getByRole('button', {name: 'Submit final score'}).click();
  await umpirePage.getByRole('button', {name: 'Send final score'}).click();
}
