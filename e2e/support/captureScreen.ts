import path from 'node:path';
import type {Page, ViewportSize} from '@playwright/test';

import {PROJECT_ROOT} from '../../dev/scripts/devServer';
import {runWithDoubleTextSize} from './textSize';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'screenshots');
const RENDER_DELAY_MS = 350;
const SMALL_PHONE: ViewportSize = {width: 320, height: 640};
const LARGE_PHONE: ViewportSize = {width: 390, height: 844};
const WIDE_WINDOW: ViewportSize = {width: 1280, height: 800};

/**
 * Writes `screenshots/<name>.<variant>.png` for both phone widths in both
 * themes, for 200% text and for a wide window.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  async function captureVariant(
    variant: string,
    viewport: ViewportSize,
    colorScheme: 'light' | 'dark',
  ): Promise<void> {
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`),
    });
  }

  await captureVariant('320.light', SMALL_PHONE, 'light');
  await captureVariant('320.dark', SMALL_PHONE, 'dark');
  await captureVariant('390.dark', LARGE_PHONE, 'dark');
  await captureVariant('390.light', LARGE_PHONE, 'light');
  await runWithDoubleTextSize(page, () =>
    captureVariant('largeText', LARGE_PHONE, 'light'),
  );
  await captureVariant('wide', WIDE_WINDOW, 'light');

  await page.setViewportSize(LARGE_PHONE);
  await page.waitForTimeout(RENDER_DELAY_MS);
}
