import {screen, waitFor} from '@testing-library/react-native';

import {createEventView, createServer} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {openDirectorScreen} from './directorRoutes';

function createSlip(fieldId: string, token: string) {
  return {
    fieldId,
    token,
    url: `https://homestand.example/s/${token}`,
    active: true,
  };
}

function openSlips(eventOverrides = {}) {
  const slips = [
    createSlip('field-1', 'first.token'),
    createSlip('field-2', 'second.token'),
  ];
  return openDirectorScreen(
    'slips',
    createServer(eventOverrides, {slips: {revision: 1, slips}}),
  );
}

function findPrintedHtml(services) {
  return waitFor(() => services.printHtml.mock.calls[0][0]);
}

test('prints only the chosen slip, with its address', async () => {
  const {services} = await openSlips();
  await pressButton('Print: Field 2');
  const html = await findPrintedHtml(services);
  expect(html).toContain('second.token');
  expect(html).not.toContain('first.token');
});

test('prints a field name that contains HTML as text', async () => {
  const venue = {
    ...createEventView().venue,
    fields: [{id: 'field-1', name: '<b>East</b>'}],
  };
  const {services} = await openSlips({venue});
  await pressButton('Print all 2 slips');
  expect(await findPrintedHtml(services)).toContain('&lt;b&gt;East&lt;/b&gt;');
});

test('prints the new slip after a rotation', async () => {
  const {server, services} = await openSlips();
  server.setResponse(
    'POST /fields/:id/slip-rotations',
    createSlip('field-1', 'new.token'),
  );
  await pressButton('Rotate: Field 1');
  await pressButton('Rotate slip');
  await screen.findByText(/Field 1 has a new slip/);
  await pressButton('Print: Field 1');
  expect(await findPrintedHtml(services)).toContain('new.token');
});

test('says that a rotation needs a connection', async () => {
  const {setOnline} = await openSlips();
  await pressButton('Rotate: Field 1');
  await setOnline(false);
  await pressButton('Rotate slip');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('shows no slip for a complete event', async () => {
  await openSlips({state: 'complete'});
  expect(await screen.findByText('These slips have expired')).toBeOnTheScreen();
});
