import {fireEvent, screen} from '@testing-library/react-native';

import {createServer, EVENT_CODE} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

const EVENT_PATH = `/e/${EVENT_CODE}`;

test.each(['', '/teams/hawks', '/games/game-1'])(
  'shares the URL of /e/:code%s',
  async subpath => {
    const {services} = await renderApp(EVENT_PATH + subpath, {
      server: createServer(),
    });

    fireEvent.press(await screen.findByLabelText('Share'));

    expect(services.shareLink).toHaveBeenCalledWith(
      expect.objectContaining({
        url: `https://homestand.example${EVENT_PATH}${subpath}`,
      }),
    );
  },
);

test.each(['teams', 'games'])(
  'leads from an unknown id under %s to the schedule',
  async resource => {
    await renderApp(`${EVENT_PATH}/${resource}/unknown`, {
      server: createServer(),
    });

    fireEvent.press(await screen.findByText('See the schedule'));

    expect(await screen.findByText('8:00 AM · Field 1')).toBeOnTheScreen();
  },
);
