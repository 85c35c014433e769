import {createEvent} from '../dev/demo/createEvent';
import {expectNoSeriousAxeViolation} from './support/accessibility';
import {expect, test} from './support/fixtures';

const DIVISIONS = [{name: '12U', pools: [['Hawks', 'Owls']]}];

test('Sign-in and Settings have no serious accessibility violation', async ({
  page,
}) => {
  await page.goto('/settings');
  await expect(page.getByText('Nothing about children')).toBeVisible();
  await expectNoSeriousAxeViolation(page);

  await page.getByRole('button', {name: 'Sign in'}).click();
  await expect(page.getByRole('textbox', {name: 'Email'})).toBeVisible();
  await expectNoSeriousAxeViolation(page);
});

test('signing out in one tab hides a draft in another', async ({
  director,
  directorPage: draftTab,
}) => {
  const event = await createEvent(director, {
    divisions: DIVISIONS,
    lastStep: 'games',
  });
  await draftTab.goto(`/e/${event.code}`);
  await expect(draftTab.getByText('Hawks')).toBeVisible();
  const settingsTab = await draftTab.context().newPage();
  await settingsTab.goto('/settings');

  await settingsTab.getByRole('button', {name: 'Sign out'}).click();

  await expect(draftTab.getByText('We couldn’t find that page')).toBeVisible();
});

test('deleting the account removes its published event', async ({
  page,
  director,
  directorPage,
}) => {
  const event = await createEvent(director, {divisions: DIVISIONS});
  await directorPage.goto('/settings');

  await directorPage.getByRole('button', {name: 'Delete account'}).click();
  await directorPage
    .getByRole('button', {name: 'Delete account and events'})
    .click();
  await expect(directorPage.getByText('Your account is deleted')).toBeVisible();

  await page.goto(`/e/${event.code}`);
  await expect(page.getByText('We couldn’t find that page')).toBeVisible();
});
