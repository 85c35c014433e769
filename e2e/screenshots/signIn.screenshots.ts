import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test('sign-in', async ({page}) => {
  const emailField = page.getByRole('textbox', {name: 'Email'});
  await page.goto('/sign-in');
  await emailField.waitFor();
  await captureScreen(page, 'sign-in/email');

  await emailField.fill('director@');
  await emailField.press('Enter');
  await captureScreen(page, 'sign-in/invalid-email');

  await emailField.fill('tournament.director.northwest@example.com');
  await emailField.press('Enter');
  await page.getByText('Check your email').waitFor();
  await captureScreen(page, 'sign-in/code');

  await page.getByRole('textbox', {name: 'Sign-in code'}).fill('000000');
  await page.getByText('wrong or has expired').waitFor();
  await captureScreen(page, 'sign-in/wrong-code');
});

test('expired session', async ({director, directorPage: page}) => {
  await director.http.delete('/auth/sessions/current');
  await page.goto('/manage');
  await page.getByText('You’ve been signed out').waitFor();
  await captureScreen(page, 'sign-in/expired');
});
