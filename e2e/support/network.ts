import type {Page} from '@playwright/test';

/** Leaves the requests that match `urlPattern` unanswered, which holds the loading state. */
export async function stallRequests(page: Page, urlPattern: string | RegExp) {
  await page.route(urlPattern, () => {});
}

/** Answers the requests that match `urlPattern` as the server does without its database. */
export async function failRequests(page: Page, urlPattern: string | RegExp) {
  await page.route(urlPattern, route =>
    route.fulfill({
      status: 503,
      contentType: 'application/problem+json',
      json: {status: 503, code: 'service_unavailable'},
    }),
  );
}
