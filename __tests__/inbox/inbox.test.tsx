import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createServer, EVENT_CODE, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';
import {createAnnouncementsView} from './fixtures';

function renderInbox(...announcementTexts: string[]) {
  const announcements = createAnnouncementsView(...announcementTexts);
  return renderApp(`/e/${EVENT_CODE}/inbox`, {
    server: createServer({}, {announcements}),
  });
}

test('marks an unread announcement as new', async () => {
  await renderInbox('The north lot is full.');

  expect(await screen.findByText('New · 7:15 AM')).toBeOnTheScreen();
});

test('an announcement is not new on the second visit', async () => {
  await renderInbox('The north lot is full.');
  await screen.findByText('New · 7:15 AM');
  await screen.findByLabelText('Inbox');

  fireEvent.press(screen.getByLabelText('Venue'));
  fireEvent.press(screen.getByLabelText('Inbox'));

  expect(await screen.findByText('7:15 AM')).toBeOnTheScreen();
});

test('follows a team from the empty Inbox', async () => {
  const {services} = await renderInbox();

  await pressButton('Find your team');
  fireEvent.press(await screen.findByRole('radio', {name: /Owls/}));

  await waitFor(async () =>
    expect(await services.database.follows.list()).toEqual([
      {id: 'owls', eventId: EVENT_ID},
    ]),
  );
});
