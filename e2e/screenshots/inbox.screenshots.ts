import {createEvent} from '../../dev/demo/createEvent';
import {findGame} from '../../dev/demo/playGames';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/network';

const LONG_NAME = 'Old Hickory Generals/East Coast Sox Navy';
const EVENT = {
  startDayOffset: 1,
  divisions: [
    {
      name: '12U',
      pools: [['Blue Sox', 'North Stars', 'Prairie Fire', LONG_NAME]],
    },
  ],
};
const ANNOUNCEMENT =
  'The north lot is full. Please use the east gate and follow the cones.';

test('Inbox and followed teams', async ({page, director}) => {
  const {http} = director;
  const event = await createEvent(director, EVENT);
  await page.goto(`/e/${event.code}/inbox`);
  await page.getByText('No news yet').waitFor();
  await captureScreen(page, 'inbox/empty');

  await page.getByRole('tab', {name: 'Schedule'}).click();
  for (const name of ['Blue Sox', LONG_NAME]) {
    const registration = page.waitForResponse(/\/follows\//);
    await page
      .getByRole('button', {name: `Follow ${name}`})
      .first()
      .click();
    await registration;
  }
  const getGamePath = async (...teamNames) =>
    `/games/${(await findGame(director, event, teamNames)).id}`;
  const {data: field} = await http.post(`/events/${event.id}/fields`, {
    name: 'Field 5',
  });
  await http.post(
    `${await getGamePath('Blue Sox', 'Prairie Fire')}/cancel`,
    {},
  );
  await http.post(
    `${await getGamePath(LONG_NAME, 'North Stars')}/postpone`,
    {},
  );
  await http.post(`/events/${event.id}/announcements`, {text: ANNOUNCEMENT});
  await http.patch(await getGamePath('Blue Sox', 'North Stars'), {
    fieldId: field.id,
  });
  const inboxTab = page.getByRole('tab', {name: /Inbox.*4/});
  await inboxTab.waitFor();
  await captureScreen(page, 'inbox/unread');
  await inboxTab.click();
  await captureScreen(page, 'inbox/full');

  await page.context().setOffline(true);
  await page
    .getByText(/Offline/)
    .last()
    .waitFor();
  await captureScreen(page, 'inbox/offline');
  await page.context().setOffline(false);

  await page.goto('/');
  await page.getByText('Next game').first().waitFor();
  await captureScreen(page, 'search/followedTeams');
  await page.context().setOffline(true);
  await captureScreen(page, 'search/followedTeamsOffline');
  await page.context().setOffline(false);

  await page.goto('/settings');
  await page.getByRole('button', {name: 'Stop following Blue Sox'}).waitFor();
  await captureScreen(page, 'settings/followedTeams');
});

test('Inbox before it has loaded', async ({page, director}) => {
  const event = await createEvent(director, EVENT);
  await stallRequests(page, /\/announcements$/);
  await page.goto(`/e/${event.code}/inbox`);
  await page.getByText(event.name).last().waitFor();
  await captureScreen(page, 'inbox/loading');

  await failRequests(page, /\/announcements$/);
  await page.reload();
  await page.getByRole('button', {name: 'Try again'}).waitFor();
  await captureScreen(page, 'inbox/error');
});

test('Announcements', async ({directorPage: page, director}) => {
  const event = await createEvent(director, EVENT);
  const path = `/events/${event.id}/announcements`;
  await director.http.post(path, {text: ANNOUNCEMENT});
  await director.http.post(path, {
    text: 'Trophies are at Field 1.',
    sendAt: `${event.startDate}T23:00:00Z`,
  });
  await page.goto(`/manage/${event.id}/announcements`);
  await page.getByText('Scheduled', {exact: true}).waitFor();
  await captureScreen(page, 'announcements/full');

  await page.getByText('Later', {exact: true}).click();
  await page.getByRole('button', {name: 'Schedule announcement'}).click();
  await captureScreen(page, 'announcements/invalid');

  await page.getByRole('button', {name: 'Delete announcement'}).last().click();
  await page.getByText('Delete this announcement?').waitFor();
  await captureScreen(page, 'announcements/delete');
});
