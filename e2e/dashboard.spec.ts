import {createEvent} from '../dev/demo/createEvent';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';

test('My Events and the dashboard have no serious accessibility violation', async ({
  directorPage: page,
  director,
}) => {
  const event = await createEvent(director, {
    divisions: [{name: '12U', pools: [['Hawks', 'Owls']]}],
    lastStep: 'games',
  });
  await page.goto('/manage');
  await page.getByText(event.name).waitFor();
  await expectNoSeriousAxeViolation(page);

  await page.getByText(event.name).click();
  await page.getByText('Ready to publish').waitFor();
  await expectNoSeriousAxeViolation(page);

  await page.getByRole('button', {name: 'Publish'}).click();
  await page.getByRole('button', {name: 'Publish event'}).click();
  await expect(page.getByText('Field slips')).toBeVisible();
  await expect(
    page.getByText('Families can now find your event'),
  ).not.toBeInViewport();
  await expectNoSeriousAxeViolation(page);
});
