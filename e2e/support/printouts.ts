import type {Locator, Page} from '@playwright/test';
import jsQR from 'jsqr';
import {PNG} from 'pngjs';

const LETTER_CONTENT_SIZE = {width: 720, height: 960};

/** Loads the document that `appPage` sent to the printer into `printoutPage`. */
export async function loadPrintout(appPage: Page, printoutPage: Page) {
  const html = await appPage.locator('#print-frame').getAttribute('srcdoc');
  await printoutPage.setViewportSize(LETTER_CONTENT_SIZE);
  await printoutPage.setContent(html!);
}

export async function decodeQrCode(element: Locator) {
  const {data, width, height} = PNG.sync.read(await element.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)!.data;
}
