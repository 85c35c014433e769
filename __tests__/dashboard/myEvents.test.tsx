import {fireEvent, screen} from '@testing-library/react-native';

import {createEventView, createServer} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

async function openEventMenu(state) {
  await renderApp('/manage', {server: createServer({state}), isSignedIn: true});
  fireEvent.press(
    await screen.findByLabelText('More for Lakeside Summer Slam'),
  );
  await screen.findByText('Duplicate');
}

test('deletes a draft after confirmation', async () => {
  await openEventMenu('draft');

  fireEvent.press(screen.getByText('Delete draft'));
  await screen.findByText('Delete Lakeside Summer Slam?');
  fireEvent.press(screen.getByText('Delete draft'));

  expect(await screen.findByText('Run your first event')).toBeOnTheScreen();
});

test('does not offer Delete for a published event', async () => {
  await openEventMenu('published');

  expect(screen.queryByText('Delete draft')).toBeNull();
});

test('lists the event in progress first and the oldest complete event last', async () => {
  const server = createServer();
  for (const [name, state, startDate] of [
    ['2025 Cup', 'complete', '2025-06-12'],
    ['2026 Cup', 'complete', '2026-06-12'],
    ['2027 Cup', 'in_progress', '2027-06-12'],
    ['2029 Cup', 'draft', '2029-06-12'],
    ['2028 Cup', 'draft', '2028-06-12'],
  ] as const) {
    server.addEvent(
      createEventView({id: name, name, state, startDate, endDate: startDate}),
      {},
    );
  }

  await renderApp('/manage', {server, isSignedIn: true});

  const titles = await screen.findAllByText(/ Cup$/);
  expect(titles.map(title => title.props.children)).toEqual([
    '2027 Cup',
    '2028 Cup',
    '2029 Cup',
    '2026 Cup',
    '2025 Cup',
  ]);
});
