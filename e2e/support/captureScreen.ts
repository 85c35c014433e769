import path from 'node:path';
import type {Page} from '@playwright/test';

import {PROJECT_ROOT} from '../../dev/scripts/devServer';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');
const RENDER_DELAY_MS = 350;
const SMALL_PHONE = {width: 320, height: 640};
const LARGE_PHONE = {width: 390, height: 844};

// The last variant is the default, which leaves the page as the test had it.
const VARIANTS = [
  {colorScheme: 'light', viewport: SMALL_PHONE},
  {colorScheme: 'dark', viewport: SMALL_PHONE},
  {colorScheme: 'dark', viewport: LARGE_PHONE},
  {colorScheme: 'light', viewport: LARGE_PHONE},
] as const;

/** Writes `screenshots/<name>.<width>.<theme>.png` for both widths and themes. */
export async function captureScreen(page: Page, name: string) {
  for (const {colorScheme, viewport} of VARIANTS) {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        `${name}.${viewport.width}.${colorScheme}.png`,
      ),
    });
  }
}
