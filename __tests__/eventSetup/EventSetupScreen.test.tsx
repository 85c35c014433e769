import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createEventView, createServer, EVENT_ID} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

async function renderSetup(server = createServer()) {
  const app = await renderApp(`/manage/${EVENT_ID}/setup`, {
    server,
    isSignedIn: true,
  });
  await screen.findByLabelText('Event name');
  return app;
}

async function saveCity(city: string) {
  fireEvent.changeText(screen.getByLabelText('City'), city);
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  await screen.findByText('Event setup saved');
}

async function saveFieldName(rowName: string, name: string) {
  fireEvent.press(screen.getByRole('button', {name: rowName}));
  fireEvent.changeText(await screen.findByLabelText('Field name'), name);
  fireEvent.press(screen.getByRole('button', {name: 'Save field'}));
}

test('sends only the edited value, with the value that it replaces', async () => {
  const {server} = await renderSetup();

  await saveCity('Round Rock');

  expect(server.findRequests('PATCH /events/:id')[0]?.body).toEqual({
    venue: {city: 'Round Rock'},
    previous: {venue: {city: 'Austin'}},
  });
});

test('does not revert a value that another device changed', async () => {
  const {server} = await renderSetup();
  await act(async () =>
    server.setEventView(
      EVENT_ID,
      'event',
      createEventView({name: 'Fall Classic'}),
    ),
  );
  await screen.findByText('Fall Classic');

  await saveCity('Round Rock');

  expect(server.findRequests('PATCH /events/:id')[0]?.body).not.toHaveProperty(
    'name',
  );
});

test('lists a field that was added offline', async () => {
  const {setOnline} = await renderSetup();
  await setOnline(false);

  await saveFieldName('Add a field', 'North');

  expect(
    await screen.findByRole('button', {name: 'Edit North'}),
  ).toBeOnTheScreen();
});

test('shows a refused field name beside the input', async () => {
  const server = createServer();
  server.setRefusal('PATCH /fields/:id', 409, {
    code: 'duplicate_name',
    field: 'name',
    name: 'Field 2',
  });
  await renderSetup(server);

  await saveFieldName('Edit Field 1', 'Field 2');

  expect(await screen.findByText(/already in use/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Field name')).toHaveDisplayValue('Field 2');
});

describe('unloading the page', () => {
  test('is allowed while the form is unchanged', async () => {
    const {services} = await renderSetup();

    expect(services.blockUnload).not.toHaveBeenCalled();
  });

  test('is blocked by unsaved text in a sheet', async () => {
    const {services} = await renderSetup();
    fireEvent.press(screen.getByRole('button', {name: 'Edit Field 1'}));

    fireEvent.changeText(await screen.findByLabelText('Field name'), 'North');

    await waitFor(() => expect(services.blockUnload).toHaveBeenCalledTimes(1));
  });

  test('is allowed again after a save', async () => {
    const {services} = await renderSetup();
    const unblockUnload = jest.fn();
    jest.mocked(services.blockUnload).mockReturnValue(unblockUnload);

    await saveCity('Round Rock');

    await waitFor(() => expect(unblockUnload).toHaveBeenCalledTimes(1));
  });
});
