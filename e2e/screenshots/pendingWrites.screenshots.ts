import {createEvent} from '../../dev/demo/createEvent';
import {captureScreen} from '../support/captureScreen';
import {addTeam, pressBack} from '../support/directorActions';
import {test} from '../support/fixtures';
import {failRequests} from '../support/network';

const LONG_NAME = 'Northwest Williamson County Thunderbolts';

test('unsent changes', async ({director, directorPage: page}) => {
  const event = await createEvent(director, {
    divisions: [{name: '12U', pools: [['Hawks', 'Owls']]}],
    lastStep: 'teams',
  });
  await page.goto('/manage/unsent');
  await page.getByText('Everything is sent').waitFor();
  await captureScreen(page, 'pending-writes/empty');

  await page.goto(`/manage/${event.id}/divisions`);
  await failRequests(page, '**/teams');
  for (const name of ['Lynx', LONG_NAME, 'Otters']) {
    await addTeam(page, name);
  }
  const banner = page.getByRole('button', {name: '3 changes waiting'});
  await banner.waitFor();
  await captureScreen(page, 'pending-writes/banner');

  await banner.click();
  await page.getByRole('button', {name: 'Send now'}).waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'pending-writes/offline');

  await director.http.post(`/events/${event.id}/teams`, {
    divisionId: event.divisions[0].id,
    name: 'Lynx',
  });
  await page.unrouteAll();
  await page.context().setOffline(false);
  await page.getByText('Not accepted').waitFor();
  await captureScreen(page, 'pending-writes/refused');

  await page.getByRole('button', {name: 'Discard', exact: true}).click();
  await captureScreen(page, 'pending-writes/discard');

  await page.getByRole('button', {name: 'Keep it'}).click();
  await pressBack(page);
  await captureScreen(page, 'pending-writes/refused-banner');

  await page.goto('/settings');
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByText('Sign out with').waitFor();
  await captureScreen(page, 'pending-writes/sign-out');
});
