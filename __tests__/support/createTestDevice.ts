import {DEMO_DIRECTOR_EMAIL} from '../../dev/demo/DirectorClient';
import {InMemoryServer} from '../../dev/InMemoryServer';
import type {PlatformServices} from '../../src/platform/PlatformServices';
import {ListenerSet} from '../../src/utils/ListenerSet';
import {createTestServices} from './createTestServices';

export interface TestDeviceOptions {
  server?: InMemoryServer;
  /** Stores a session of the director who owns the server's events. */
  isSignedIn?: boolean;
  services?: Partial<PlatformServices>;
}

export async function createTestDevice({
  server = new InMemoryServer(),
  isSignedIn = false,
  services: serviceOverrides,
}: TestDeviceOptions) {
  const connectivityListeners = new ListenerSet<boolean>();
  const services: PlatformServices = {
    ...createTestServices(server),
    subscribeToConnectivity(listener) {
      listener(server.isReachable);
      return connectivityListeners.subscribe(listener);
    },
    ...serviceOverrides,
  };

  if (isSignedIn) {
    const email = DEMO_DIRECTOR_EMAIL;
    const session = {token: server.createToken(email), email};
    await services.credentialStore.write(JSON.stringify(session));
  }

  function setOnline(isOnline: boolean) {
    server.isReachable = isOnline;
    connectivityListeners.emit(isOnline);
  }

  return {server, services, setOnline};
}
