import type {PlatformServices} from '../../src/platform/PlatformServices';
import {DEMO_IMPORT_TEXT} from '../demo/demoDefinitions';
import {DEMO_DIRECTOR_EMAIL} from '../demo/DirectorClient';
import {FakePushGateway} from '../FakePushGateway';
import {SIGN_IN_CODE} from './authRoutes';
import {createDemoServer} from './createDemoServer';

/** Returns `services` with the in-memory server and the fake push gateway. */
export function addStandIns(services: PlatformServices): PlatformServices {
  console.info(`Test login: ${DEMO_DIRECTOR_EMAIL}, code ${SIGN_IN_CODE}`);
  console.info(`The recorded team import:\n${DEMO_IMPORT_TEXT}`);

  const {httpAdapter, openSocket} = createDemoServer();
  return {
    ...services,
    httpAdapter,
    openSocket,
    createPushGateway: () => new FakePushGateway(),
  };
}
