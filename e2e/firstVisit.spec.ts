import {statSync} from 'node:fs';
import path from 'node:path';

import {createEvent} from '../dev/demo/createEvent';
import {PROJECT_ROOT} from '../dev/scripts/devServer';
import {signInThroughScreen} from './support/directorActions';
import {expect, test} from './support/fixtures';
import {measureScriptBytes} from './support/measureScriptBytes';

const MAX_FIRST_VISIT_BYTES = 400_000;

test.use({serviceWorkers: 'allow'});

function sumBrotliScriptBytes(urlPaths: Set<string>) {
  return [...urlPaths]
    .filter(urlPath => urlPath.endsWith('.js'))
    .map(urlPath => statSync(path.join(PROJECT_ROOT, 'dist', `${urlPath}.br`)))
    .reduce((sum, {size}) => sum + size, 0);
}

test('a first visit downloads at most 400 kB of JavaScript, including the precache', async ({
  page,
  director,
}) => {
  const event = await createEvent(director, {
    divisions: [{name: '12U', pools: [['Hawks', 'Owls']]}],
  });
  const urlPaths = new Set<string>();
  page
    .context()
    .on('request', request => urlPaths.add(new URL(request.url()).pathname));

  await page.goto(`/e/${event.code}`);
  await page.getByTestId('game-card').waitFor();
  const initialBytes = await measureScriptBytes(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const totalBytes = sumBrotliScriptBytes(urlPaths);

  console.log(
    `JavaScript: ${initialBytes} bytes to render, ${totalBytes} with the precache`,
  );
  expect(initialBytes).toBeGreaterThan(0);
  expect(totalBytes).toBeGreaterThan(initialBytes);
  expect(totalBytes).toBeLessThanOrEqual(MAX_FIRST_VISIT_BYTES);
});

test('director screens open offline after a sign-in during the first visit', async ({
  page,
  director,
}) => {
  await page.goto('/manage');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await signInThroughScreen(page, director.email);
  await expect
    .poll(() =>
      page.evaluate(
        async () => (await navigator.serviceWorker.ready).waiting?.state,
      ),
    )
    .toBe('installed');
  // Routing disables the HTTP cache, which leaves the worker's cache as the only source.
  await page.context().route('**/static/**', route => route.abort());

  await page.getByRole('button', {name: 'New event'}).click();

  await expect(page.getByRole('textbox').first()).toBeVisible();
});
