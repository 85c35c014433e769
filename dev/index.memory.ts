import {createWebServices} from '../src/platform/web/createWebServices';
import {runWebApp} from '../src/platform/web/runWebApp';
import {DEMO_DIRECTOR_EMAIL} from './demo/DirectorClient';
import {FakePushGateway} from './FakePushGateway';
import {SIGN_IN_CODE} from './memory/authRoutes';
import {createDemoServer} from './memory/createDemoServer';

const {httpAdapter, openSocket} = createDemoServer();

runWebApp({
  ...createWebServices(),
  httpAdapter,
  openSocket,
  createPushGateway: () => new FakePushGateway(),
});

console.info(`Test login: ${DEMO_DIRECTOR_EMAIL}, code ${SIGN_IN_CODE}`);
