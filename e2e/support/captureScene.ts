import type {Page} from '@playwright/test';

import {captureScreen} from './captureScreen';
import {failRequests, stallRequests} from './network';

/** Captures the screen once it shows `text`. */
export async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureScreen(page, name);
}

/** Captures the screen with the last occurrence of `text` at the top of its scroll view. */
export async function captureFromText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await page
    .getByText(text)
    .filter({visible: true})
    .last()
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, name);
}

/** Presses each of `buttonNames`, captures the sheet that opens, and closes it. */
export async function captureSheet(
  page: Page,
  buttonNames: (string | RegExp)[],
  name: string,
): Promise<void> {
  for (const buttonName of buttonNames) {
    await page.getByRole('button', {name: buttonName}).last().click();
  }
  const sheet = page.getByRole('dialog');
  await sheet.waitFor();
  await captureScreen(page, name);
  await page.keyboard.press('Escape');
  await sheet.waitFor({state: 'hidden'});
}

/** Captures `<directory>/loading` and `<directory>/error` for the screen at `path`, which requests `urlPattern`. */
export async function captureLoadingAndError(
  page: Page,
  path: string,
  urlPattern: string,
  directory: string,
): Promise<void> {
  await stallRequests(page, urlPattern);
  await Promise.all([page.waitForRequest(urlPattern), page.goto(path)]);
  await captureScreen(page, `${directory}/loading`);

  await failRequests(page, urlPattern);
  await page.reload();
  await captureWithText(page, 'Try again', `${directory}/error`);
  await page.unroute(urlPattern);
}
