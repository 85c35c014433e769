import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';

import {fetchSignInCode} from '../dev/demo/DirectorClient';
import publishedPool from '../server/domain/tests/data/published_pools/llws-2008-pool-a.json';
import {getLocalDate} from '../src/utils/dateFormat';
import {expect, test} from './support/fixtures';
import {fillRuns} from './support/slips';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, {exact: true}).fill(value);
  }
}

/** The list renders only the games near the viewport, so this scrolls to each end until the game exists. */
async function openScoreEntry(page: Page, [first, second]: string[]) {
  const button = page.getByRole('button', {
    name: new RegExp(`^Score: (${first} vs ${second}|${second} vs ${first})$`),
  });
  await page.getByRole('heading', {name: 'Games', exact: true}).waitFor();
  await page.mouse.move(195, 500);
  let scrollOffset = 10_000;
  await expect(async () => {
    if (!(await button.isVisible())) {
      scrollOffset = -scrollOffset;
      await page.mouse.wheel(0, scrollOffset);
    }
    await expect(button).toBeVisible({timeout: 1000});
  }).toPass();
  await button.click();
}

test('a director runs pool play through the screens, and a parent sees the published order', async ({
  page,
  openDevice,
  baseURL,
}) => {
  test.slow();
  const uniqueSuffix = randomUUID().slice(0, 8);
  const eventName = `Williamsport ${uniqueSuffix}`;

  await test.step('sign in', async () => {
    const email = `director-${uniqueSuffix}@example.com`;
    await page.goto('/');
    await pressButton(page, 'Run an event');
    await fillFields(page, {Email: email});
    await pressButton(page, 'Email me a code');
    await expect(page.getByText('Check your email')).toBeVisible();
    await fillFields(page, {
      'Sign-in code': await fetchSignInCode(baseURL!, email),
    });
  });

  await test.step('create the event', async () => {
    await pressButton(page, 'New event');
    const today = getLocalDate(Date.now(), 'UTC');
    await fillFields(page, {
      'Event name': eventName,
      'First day': today,
      'Last day': today,
      'Venue name': 'Lamade Stadium',
      'Street address': '100 Park Road',
      City: 'South Williamsport, PA',
    });
    await pressButton(page, 'Create and choose rules');
    await expect(
      page.getByRole('heading', {name: 'Choose rules'}),
    ).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('paste the teams into one pool', async () => {
    await pressButton(page, /Paste your registration list/);
    const rows = publishedPool.expectedOrder
      .toSorted()
      .map(name => `${name}\t12U`);
    await fillFields(page, {
      'Team list': ['Team\tDivision', ...rows].join('\n'),
    });
    await pressButton(page, 'Preview');
    await page.getByRole('radio', {name: 'Baseball: 12U'}).click();
    await expect(page.getByRole('switch', {name: 'Make 1 pool'})).toBeChecked();
    await pressButton(page, 'Import 4 teams');
    await expect(page.getByRole('group', {name: /^Pool A/})).toContainText(
      '4 teams',
    );
    await pressButton(page, 'Back');
  });

  await test.step('apply a dry run and publish', async () => {
    await pressButton(page, /Check a dry run/);
    await pressButton(page, 'Apply 6 games');
    await pressButton(page, 'Publish');
    await pressButton(page, 'Publish event');
  });

  await test.step('post the scores', async () => {
    await pressButton(page, /Move or score/);
    for (const {teams, runs} of publishedPool.games) {
      await openScoreEntry(page, teams);
      await fillRuns(page, {[teams[0]]: runs[0], [teams[1]]: runs[1]});
      await pressButton(page, 'Save final score');
    }
    await expect(page.getByText('Save final score')).toBeHidden();
  });

  await test.step('find the event as a parent', async () => {
    const parentPage = await openDevice();
    await parentPage.goto('/');
    await parentPage
      .getByPlaceholder('Team, club, city or event code')
      .fill(eventName);
    await pressButton(parentPage, new RegExp(eventName));
    await parentPage.getByRole('tab', {name: 'Standings'}).click();

    const teamNamePattern = new RegExp(
      `^(${publishedPool.expectedOrder.join('|')})$`,
    );
    await expect(
      parentPage.getByRole('button', {name: teamNamePattern}),
    ).toContainText(publishedPool.expectedOrder);
    await expect(
      parentPage.getByRole('button', {name: /^Fewest runs allowed.*Louisiana/}),
    ).toBeVisible();
  });
});
