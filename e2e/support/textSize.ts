import type {Page} from '@playwright/test';

/** Returns the previous size. */
async function setRootFontSize(page: Page, fontSize: string): Promise<string> {
  return page.evaluate(nextFontSize => {
    const {style} = document.documentElement;
    const previousFontSize = style.fontSize;
    style.fontSize = nextFontSize;
    return previousFontSize;
  }, fontSize);
}

/** Applies a browser text size of 200% until the next page load. */
export async function doubleTextSize(page: Page): Promise<void> {
  await setRootFontSize(page, '200%');
}

/** Runs `action` at a text size of 200%, then restores the previous size. */
export async function runWithDoubleTextSize(
  page: Page,
  action: () => Promise<void>,
): Promise<void> {
  const previousFontSize = await setRootFontSize(page, '200%');
  await action();
  await setRootFontSize(page, previousFontSize);
}
