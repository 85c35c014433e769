import type {Page} from '@playwright/test';

/** Applies a browser text size of 200% until the next page load. */
export async function doubleTextSize(page: Page) {
  await page.addStyleTag({content: 'html {font-size: 200%}'});
}
