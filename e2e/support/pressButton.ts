import type {Page} from '@playwright/test';

/** Presses the last match, which is the one in the topmost sheet. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', {name}).last().click();
}
