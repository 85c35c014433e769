import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {containerRef} from '../../src/navigation/containerRef';
import {createEventView, createServer} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

async function renderCompletedForm(server = createServer()) {
  server.setResponse('POST /events', createEventView());
  const app = await renderApp('/manage/new', {server, isSignedIn: true});
  fireEvent.changeText(
    await screen.findByLabelText('Event name'),
    'Fall Classic',
  );
  enterText('First day', '2027-09-18');
  enterText('Venue name', 'Lakeside Park');
  enterText('Street address', '100 Lake Road');
  enterText('City', 'Austin');
  return app;
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function submitForm() {
  fireEvent.press(
    screen.getByRole('button', {name: 'Create and choose rules'}),
  );
}

async function waitForRoute(name: string) {
  await waitFor(() => expect(containerRef.getCurrentRoute()?.name).toBe(name));
}

test('sends the entered values with the defaults', async () => {
  const {server} = await renderCompletedForm();
  enterText('Map pin (optional)', '30.5° N, 97.7° W');
  enterText('Entry fee', '$1,250');
  fireEvent.press(
    screen.getByRole('button', {name: 'Increase Number of fields'}),
  );

  submitForm();

  await waitForRoute('PresetSelect');
  expect(server.findRequests('POST /events')[0]?.body).toMatchObject({
    name: 'Fall Classic',
    endDate: '2027-09-18',
    dayStart: '08:00',
    maxHoursPerDay: 10,
    entryFee: 1250,
    gateFee: null,
    venue: {
      lat: 30.5,
      lng: -97.7,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
      fields: [1, 2, 3, 4, 5].map(number => ({name: `Field ${number}`})),
    },
  });
});

test('returns to My Events when the event is created offline', async () => {
  const {setOnline} = await renderCompletedForm();
  await setOnline(false);

  submitForm();

  await waitForRoute('MyEvents');
});

test.each([
  ['Event name', '  ', 'Enter the event’s name.'],
  ['Last day', '2027-09-17', 'The last day can’t be before the first.'],
  ['Last day', '2027-10-02', /up to 14 days. This would be 15/],
  ['Finish by', '07:00', 'Choose a time after the first game.'],
  ['Longest day for a team', '30', 'Enter a number of hours from 1 to 24.'],
  ['Map pin (optional)', 'by the lake', /can’t find a location/],
  ['Name of field 2', 'field 1', /already in use/],
])(
  'shows an error for %s %j and keeps the text',
  async (label, text, message) => {
    await renderCompletedForm();
    enterText(label, text);

    submitForm();

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label).props.value).toBe(text);
  },
);

test('labels a pre-filled value as Yours once it is edited', async () => {
  await renderCompletedForm();
  expect(screen.queryByText('Yours')).toBeNull();

  enterText('First game', '09:00');

  expect(await screen.findByText('Yours')).toBeOnTheScreen();
});

test('asks before leaving with unsaved values', async () => {
  await renderCompletedForm();

  fireEvent.press(screen.getByRole('button', {name: 'Back'}));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
