import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createServer, EVENT_CODE, EVENT_ID} from '../support/fixtures';
import {renderApp} from '../support/renderApp';
import {createAnnouncementsView} from './fixtures';

const CREATE_ROUTE = 'POST /events/:id/announcements';

async function composeAnnouncement(text) {
  const emptyView = createAnnouncementsView();
  const server = createServer(
    {},
    {announcements: emptyView, 'scheduled-announcements': emptyView},
  );
  server.setResponse(CREATE_ROUTE, {});
  const app = await renderApp(`/manage/${EVENT_ID}/announcements`, {
    server,
    isSignedIn: true,
  });
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  return app;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

test('the latest announcement is pinned on the schedule', async () => {
  const server = createServer(
    {},
    {announcements: createAnnouncementsView('Lot is full', 'Welcome')},
  );

  await renderApp(`/e/${EVENT_CODE}`, {server});

  expect(
    await screen.findByRole('button', {name: 'Announcement: Lot is full'}),
  ).toBeOnTheScreen();
});

test('a message over 500 characters is refused and kept', async () => {
  const text = 'a'.repeat(501);
  await composeAnnouncement(text);

  pressButton('Send announcement');

  expect(
    await screen.findByText('Shorten the message to 500 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

test('a scheduled time is in the time zone of the venue', async () => {
  const {server} = await composeAnnouncement('Gates open');

  fireEvent.press(screen.getByText('Later'));
  fireEvent.changeText(await screen.findByLabelText('Date'), '2099-06-12');
  fireEvent.changeText(screen.getByLabelText('Time at the venue'), '07:00');
  pressButton('Schedule announcement');

  await waitFor(() =>
    expect(server.findRequests(CREATE_ROUTE)[0]?.body.sendAt).toBe(
      '2099-06-12T12:00:00Z',
    ),
  );
});
