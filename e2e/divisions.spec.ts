import type {Locator, Page} from '@playwright/test';

import {createEvent} from '../dev/demo/createEvent';
import type {DirectorClient} from '../dev/demo/DirectorClient';
import type {EventView} from '../src/services/generated/api';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';

const POOLS = [
  ['Hawks', 'Owls'],
  ...[...'BCDEF'].map(letter => [`Foxes ${letter}`, `Bears ${letter}`]),
];

/** Returns the drag handle of "Hawks" and a function that reads its pool from the server. */
async function openPools(director: DirectorClient, page: Page) {
  const event = await createEvent(director, {
    divisions: [{name: '12U', pools: POOLS}],
    lastStep: 'teams',
  });
  await page.goto(`/manage/${event.id}/divisions`);
  return {
    handle: page.getByTestId(`drag-handle-${event.teams[0]!.id}`),
    async fetchPoolName() {
      const {data} = await director.http.get<EventView>(`/events/${event.id}`);
      return data.pools.find(pool => pool.id === data.teams[0]!.poolId)?.name;
    },
  };
}

async function getCenter(locator: Locator) {
  const {x, y, width, height} = (await locator.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

test('a team is dragged to another pool by touch', async ({
  director,
  directorPage: page,
}) => {
  const {handle, fetchPoolName} = await openPools(director, page);
  const {x, y} = await getCenter(handle);
  const target = await getCenter(page.getByRole('heading', {name: 'Pool B'}));

  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{x, y}],
  });
  for (const fraction of [0.25, 0.5, 0.75, 1]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{x, y: y + fraction * (target.y - y)}],
    });
  }
  await expect(page.getByText('Hawks')).toHaveCount(2);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect.poll(fetchPoolName).toBe('Pool B');
});

test('dragging to the bottom edge scrolls to a pool outside the viewport', async ({
  director,
  directorPage: page,
}) => {
  const {handle, fetchPoolName} = await openPools(director, page);
  const lastPool = page.getByRole('group', {name: 'Pool F'});
  await handle.hover();
  await expect(lastPool).not.toBeInViewport();

  await page.mouse.down();
  await page.mouse.move(300, 800, {steps: 5});
  await expect(page.getByRole('button', {name: 'Add pool'})).toBeInViewport({
    ratio: 1,
  });
  await page.mouse.move(300, (await getCenter(lastPool)).y, {steps: 5});
  await page.mouse.up();

  await expect.poll(fetchPoolName).toBe('Pool F');
});

test('the pools have no serious accessibility violation', async ({
  director,
  directorPage: page,
}) => {
  const {handle} = await openPools(director, page);
  await expect(handle).toBeVisible();
  await expectNoSeriousAxeViolation(page);
});

test('a withdrawal cancels the games on the public schedule', async ({
  director,
  directorPage,
  page,
}) => {
  const event = await createEvent(director, {
    startDayOffset: 1,
    divisions: [{name: '12U', pools: [['Hawks', 'Owls', 'Foxes']]}],
  });
  await directorPage.goto(`/manage/${event.id}/divisions`);
  await page.goto(`/e/${event.code}`);

  await directorPage.getByRole('button', {name: 'Hawks'}).click();
  await directorPage.getByRole('button', {name: 'Withdraw team'}).click();
  await directorPage
    .getByRole('button', {name: 'Withdraw team', exact: true})
    .click();

  await expect(page.getByText('Cancelled', {exact: true})).toHaveCount(2);
});

test('a new division needs only a sport and an age', async ({
  director,
  directorPage: page,
}) => {
  const event = await createEvent(director, {divisions: [], lastStep: 'teams'});
  await page.goto(`/manage/${event.id}/divisions`);
  await page.getByRole('button', {name: 'Add division'}).click();
  await page.getByRole('radio', {name: 'Baseball'}).click();
  await page.getByRole('button', {name: 'Age group'}).click();
  await page.getByRole('radio', {name: '10U'}).click();
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByText('10U · Baseball')).toBeVisible();
});
