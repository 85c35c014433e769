import {expect, test} from './support/fixtures';

test('dragging a sheet down closes it', async ({directorPage: page}) => {
  await page.goto('/settings');
  await page.getByRole('button', {name: 'Delete account'}).click();
  const title = page.getByRole('dialog').getByRole('heading');
  // `hover` waits for the opening animation to end.
  await title.hover();
  const {x, y} = (await title.boundingBox())!;

  await page.mouse.move(x + 100, y - 15);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + 200, {steps: 10});
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});
