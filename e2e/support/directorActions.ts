import {expect, type Page} from '@playwright/test';

import {fetchSignInCode} from '../../dev/demo/DirectorClient';

export async function pressBack(page: Page) {
  await page.getByRole('button', {name: 'Back', exact: true}).click();
}

/** Completes the Sign-in screen, which must be showing. */
export async function signInThroughScreen(page: Page, email: string) {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await page.getByRole('button', {name: 'Email me a code'}).click();
  const codeField = page.getByRole('textbox', {name: 'Sign-in code'});
  await codeField.waitFor();
  await codeField.fill(
    await fetchSignInCode(process.env.E2E_SERVER_URL!, email),
  );
}

/** Submits the form of the Announcements screen, which must be showing. */
export async function sendAnnouncement(page: Page, text: string) {
  const messageField = page.getByRole('textbox', {name: 'Message'});
  await messageField.fill(text);
  await page.getByRole('button', {name: 'Send announcement'}).click();
  await expect(messageField).toHaveValue('');
}

/** Adds a team on the Divisions screen, which must be showing. */
export async function addTeam(page: Page, name: string) {
  await page.getByRole('button', {name: 'Add to this event'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Add team'})
    .click();
  await saveTeamName(page, name);
}

export async function saveTeamName(page: Page, name: string) {
  const nameField = page.getByRole('textbox', {name: 'Team name'});
  await nameField.fill(name);
  await page.getByRole('button', {name: 'Save', exact: true}).click();
  await expect(nameField).toBeHidden();
}
