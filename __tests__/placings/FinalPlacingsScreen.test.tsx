import {fireEvent, screen} from '@testing-library/react-native';

import {GOLD_TIER} from '../brackets/bracketFixtures';
import {createServer, EVENT_CODE} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';

function createCompleteServer() {
  const placings = [
    {teamId: 'hawks', place: 1},
    {teamId: 'owls', place: 1},
    {teamId: 'foxes', place: 3},
  ].map(placing => ({...placing, divisionId: 'division-1', tierId: 'gold'}));
  return createServer(
    {state: 'complete', tiers: [GOLD_TIER]},
    {placings: {revision: 1, placings}},
  );
}

test('the schedule of a complete event opens its final placings', async () => {
  await renderApp(`/e/${EVENT_CODE}`, {server: createCompleteServer()});

  await pressButton(/final placings/i);

  expect(await screen.findByLabelText('3rd place, Foxes')).toBeOnTheScreen();
});

test('sharing co-champions names both and links to their division', async () => {
  const {services} = await renderApp(`/e/${EVENT_CODE}/placings`, {
    server: createCompleteServer(),
  });

  fireEvent.press(await screen.findByLabelText('Share the 12U Gold champions'));

  expect(services.shareLink).toHaveBeenCalledWith({
    title: 'Hawks and Owls: 12U Gold co-champions at Lakeside Summer Slam',
    url: `https://homestand.example/e/${EVENT_CODE}/placings?divisionId=division-1`,
  });
});
