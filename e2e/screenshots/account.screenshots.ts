import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('settings', async ({page, directorPage}) => {
  await page.goto('/settings');
  await page.getByText('Privacy').waitFor();
  await captureScreen(page, 'settings/anonymous');

  await directorPage.goto('/settings');
  await directorPage.getByText('Firebase').scrollIntoViewIfNeeded();
  await captureScreen(directorPage, 'settings/director');

  await directorPage.getByRole('button', {name: 'Delete account'}).click();
  await directorPage.getByText('Delete your account?').waitFor();
  await captureScreen(directorPage, 'settings/deleteAccount');
});
