import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {PlacingProposalView} from '../../src/services/generated/api';
import {GOLD_TIER} from '../brackets/bracketFixtures';
import {createEventView, createServer, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';

const CLOSE_ROUTE = 'POST /events/:id/close';
const GOLD_GROUP = {divisionId: 'division-1', tierId: 'gold'};

/** The final between Hawks and Owls was not played. */
async function openCloseEvent(overrides: Partial<PlacingProposalView> = {}) {
  const placings = [
    {place: 1, teamId: 'hawks', isDecided: false},
    {place: 2, teamId: 'owls', isDecided: false},
    {place: 3, teamId: 'foxes', isDecided: true},
  ];
  const proposal = {
    revision: 1,
    groups: [{...GOLD_GROUP, placings}],
    unconfirmedGameIds: [],
    unfinishedGameIds: ['game-1'],
    ...overrides,
  };
  const server = createServer(
    {tiers: [GOLD_TIER]},
    {'placing-proposal': proposal},
  );
  server.setResponse(CLOSE_ROUTE, createEventView({state: 'complete'}));
  const app = await renderApp(`/manage/${EVENT_ID}/close`, {
    server,
    isSignedIn: true,
  });
  await screen.findByText('Not ready yet');
  return app;
}

async function confirmClose() {
  fireEvent.press(screen.getByRole('button', {name: 'Close event'}));
  fireEvent.press(await screen.findByText('Close and publish placings'));
}

test('acceptance check 11: a blocked Close names the missing placings', async () => {
  const {server} = await openCloseEvent();
  server.setRefusal(CLOSE_ROUTE, 409, {
    code: 'missing_placing',
    placings: [1, 2].map(place => ({
      ...GOLD_GROUP,
      divisionName: '12U',
      tierName: 'Gold',
      place,
    })),
  });

  await confirmClose();

  expect(
    await screen.findByText('Still missing: 1st and 2nd place in 12U Gold.'),
  ).toBeOnTheScreen();
});

test('suggestions are not submitted unless the director accepts them', async () => {
  const {server} = await openCloseEvent();

  await confirmClose();

  await waitFor(() =>
    expect(server.findRequests(CLOSE_ROUTE)[0]?.body).toEqual({placings: []}),
  );
});

test('the director records co-champions', async () => {
  const {server} = await openCloseEvent();

  fireEvent.press(screen.getByText('Use suggested places'));
  fireEvent.press(screen.getByLabelText(/^2nd place, Owls/));
  fireEvent.press(await screen.findByLabelText('Decrease Place'));
  fireEvent.press(screen.getByText('Set place'));
  await confirmClose();

  await waitFor(() =>
    expect(server.findRequests(CLOSE_ROUTE)[0]?.body).toEqual({
      placings: ['hawks', 'owls'].map(teamId => ({
        ...GOLD_GROUP,
        teamId,
        place: 1,
      })),
    }),
  );
});

test('one press accepts the suggestions of every tier', async () => {
  const groups = [
    {...GOLD_GROUP, placings: [{place: 1, teamId: 'hawks', isDecided: false}]},
    {
      ...GOLD_GROUP,
      tierId: 'silver',
      placings: [{place: 1, teamId: 'foxes', isDecided: false}],
    },
  ];
  await openCloseEvent({groups});

  await pressButton('Use all suggested places');

  expect(screen.getByText('Ready to close')).toBeOnTheScreen();
});

test('an unconfirmed score is named as the only obstacle', async () => {
  await openCloseEvent({
    groups: [
      {...GOLD_GROUP, placings: [{place: 1, teamId: 'hawks', isDecided: true}]},
    ],
    unconfirmedGameIds: ['game-1'],
  });

  expect(screen.getByText(/Confirm the umpires’ scores/)).toBeOnTheScreen();
});

test('Close says that it needs a connection', async () => {
  const {setOnline} = await openCloseEvent();
  await setOnline(false);

  await confirmClose();

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
