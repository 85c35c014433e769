import {createWebServices} from './src/platform/web/createWebServices';
import {runWebApp} from './src/platform/web/runWebApp';

/** The service worker downloads every chunk, so it starts after the first screen has its data. */
const SERVICE_WORKER_DELAY_MS = 2000;

runWebApp(createWebServices());

if (!__DEV__ && 'serviceWorker' in navigator) {
  setTimeout(
    () => navigator.serviceWorker.register('/service-worker.js'),
    SERVICE_WORKER_DELAY_MS,
  );
}
