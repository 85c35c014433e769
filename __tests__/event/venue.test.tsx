import {fireEvent, screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';

import {createEventView, createServer, EVENT_CODE} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

const MAPS_URL = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  android: 'https://www.google.com/maps/dir/?api=1&destination=',
});

function renderVenue(overrides = {}) {
  const venue = {...createEventView().venue, ...overrides};
  return renderApp(`/e/${EVENT_CODE}/venue`, {server: createServer({venue})});
}

test.each([
  ['coordinates', {lat: 30.25, lng: -97.75}, '30.25%2C-97.75'],
  ['address', {address: '1 A&M Road'}, '1%20A%26M%20Road%2C%20Austin'],
])(
  'opens directions to the %s in the maps app',
  async (_name, venue, expectedDestination) => {
    await renderVenue(venue);

    fireEvent.press(await screen.findByText('Directions'));

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      MAPS_URL + expectedDestination,
    );
  },
);

test('opens the schedule of one field', async () => {
  await renderVenue();

  fireEvent.press(await screen.findByText('Field 2'));

  expect(await screen.findByText('8:00 AM · Field 2')).toBeOnTheScreen();
  expect(screen.queryByText('8:00 AM · Field 1')).toBeNull();
});
