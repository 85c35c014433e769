import {waitFor} from '@testing-library/react-native';

import {containerRef} from '../../src/navigation/containerRef';
import {createServer, EVENT_ID} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

export function openDirectorScreen(path: string, server = createServer()) {
  return renderApp(`/manage/${EVENT_ID}/${path}`, {server, isSignedIn: true});
}

export async function expectRoute(name: string, params: object) {
  await waitFor(() =>
    expect(containerRef.getCurrentRoute()).toMatchObject({name, params}),
  );
}
