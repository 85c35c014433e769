import {screen, waitFor} from '@testing-library/react-native';

import {createServer, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {pressText} from '../support/pressText';
import {renderApp} from '../support/renderApp';
import {createAnnouncementsView} from './fixtures';

const DELETE_ROUTE = 'DELETE /announcements/:id';

async function openHistory() {
  const server = createServer(
    {},
    {
      announcements: createAnnouncementsView('Lot is full'),
      'scheduled-announcements': createAnnouncementsView(),
    },
  );
  await renderApp(`/manage/${EVENT_ID}/announcements`, {
    server,
    isSignedIn: true,
  });
  return server;
}

async function deleteAnnouncement() {
  await pressButton('Delete announcement');
  await pressText('Delete announcement');
}

test('an announcement is deleted after a confirmation', async () => {
  const server = await openHistory();
  server.setResponse(DELETE_ROUTE, {});

  await deleteAnnouncement();

  await waitFor(() =>
    expect(server.findRequests(DELETE_ROUTE)).toHaveLength(1),
  );
});

test('a refused deletion is explained in the open sheet', async () => {
  const server = await openHistory();
  server.setRefusal(DELETE_ROUTE, 409, {
    code: 'invalid_event_state',
    state: 'complete',
  });

  await deleteAnnouncement();

  expect(await screen.findByText(/closed/)).toBeOnTheScreen();
  expect(screen.getByText('Delete this announcement?')).toBeOnTheScreen();
});
