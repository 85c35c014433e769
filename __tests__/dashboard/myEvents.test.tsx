import {fireEvent, screen} from '@testing-library/react-native';

import {createServer} from '../support/fixtures';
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
  fireEvent.press(await screen.findByText('Delete'));

  expect(
    await screen.findByText('Run your first event'),
  ).toBeOnTheScreen();
});

test('does not offer Delete for a published event', async () => {
  await openEventMenu('published');

  expect(screen.queryByText('Delete draft')).toBeNull();
});
