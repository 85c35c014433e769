import {randomUUID} from 'node:crypto';
import {
  type BrowserContext,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

import {
  type DirectorClient,
  signInDirector,
} from '../../dev/demo/DirectorClient';

const SESSION_STORAGE_KEY = 'homestand.session';

interface Fixtures {
  /** The API client of a new director. */
  director: DirectorClient;
  /** A page in which `director` is signed in. `page` is a separate, anonymous device. */
  directorPage: Page;
  /** Opens a page with its own storage, as on another device. */
  openDevice: (localStorage?: {name: string; value: string}[]) => Promise<Page>;
  /** Uncaught errors of every page. Any entry fails the test. */
  uncaughtErrors: Error[];
}

export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.E2E_SERVER_URL,

  uncaughtErrors: [
    async ({context}, use) => {
      const errors: Error[] = [];
      context.on('weberror', webError => errors.push(webError.error()));
      await use(errors);
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],

  director: async ({baseURL}, use) => {
    await use(
      await signInDirector(
        baseURL!,
        `director-${randomUUID().slice(0, 8)}@example.com`,
      ),
    );
  },

  openDevice: async ({browser, baseURL, uncaughtErrors}, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (localStorage = []) => {
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{origin: baseURL!, localStorage}],
        },
      });
      context.on('weberror', webError => uncaughtErrors.push(webError.error()));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  directorPage: async ({director: {token, email}, openDevice}, use) => {
    await use(
      await openDevice([
        {name: SESSION_STORAGE_KEY, value: JSON.stringify({token, email})},
      ]),
    );
  },
});

export {expect};
