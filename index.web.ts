import {createWebServices} from './src/platform/web/createWebServices';
import {registerServiceWorker} from './src/platform/web/registerServiceWorker';
import {runWebApp} from './src/platform/web/runWebApp';

/** The service worker downloads more chunks, so it starts after the first screen has its data. */
const SERVICE_WORKER_DELAY_MS = 2000;

runWebApp(createWebServices());

if (!__DEV__ && 'serviceWorker' in navigator) {
  setTimeout(registerServiceWorker, SERVICE_WORKER_DELAY_MS);
}
