import {fireEvent, screen} from '@testing-library/react-native';

import {createEventView, createServer, EVENT_ID} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

test('Duplicate sends the new first day and opens the draft', async () => {
  const server = createServer({state: 'complete'});
  const draft = createEventView({
    id: 'event-2',
    code: 'B4N7RX',
    name: 'Fall Slam',
    state: 'draft',
  });
  server.addEvent(draft, {schedule: {revision: 1, games: []}});
  server.setResponse('POST /events/:id/duplicate', draft);
  await renderApp(`/manage/${EVENT_ID}/duplicate`, {server, isSignedIn: true});

  fireEvent.changeText(await screen.findByLabelText('First day'), '2027-09-04');
  fireEvent.press(screen.getByText('Create draft'));

  expect(
    await screen.findByRole('heading', {name: 'Fall Slam'}),
  ).toBeOnTheScreen();
  expect(server.findRequests('POST /events/:id/duplicate')).toMatchObject([
    {body: {startDate: '2027-09-04'}},
  ]);
});
