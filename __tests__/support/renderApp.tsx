import {act, render, screen, waitFor} from '@testing-library/react-native';

import App from '../../App';
import {containerRef} from '../../src/navigation/containerRef';
import {createTestDevice, type TestDeviceOptions} from './createTestDevice';

/** Renders the real `App` at `path` with stand-ins for the server and the device. */
export async function renderApp(path: string, options: TestDeviceOptions = {}) {
  const {server, services, setOnline} = await createTestDevice(options);

  async function launchApp(initialPath: string) {
    render(<App services={services} initialPath={initialPath} />);
    await waitFor(() => expect(containerRef.isReady()).toBe(true));
  }

  await launchApp(path);

  return {
    server,
    services,
    setOnline: (isOnline: boolean) => act(async () => setOnline(isOnline)),
    /** A cold start: only the database and the credential store are kept. */
    async restartApp(initialPath = path) {
      await screen.unmountAsync();
      await launchApp(initialPath);
    },
  };
}
