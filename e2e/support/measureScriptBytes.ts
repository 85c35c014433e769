import type {Page} from '@playwright/test';

/** Returns the compressed size of the JavaScript that `page` has loaded. */
export function measureScriptBytes(page: Page) {
  return page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(entry => entry.name.endsWith('.js'))
      .reduce((sum, entry) => sum + entry.encodedBodySize, 0),
  );
}
