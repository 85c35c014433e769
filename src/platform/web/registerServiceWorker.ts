import {getSession, useSessionStore} from '../../store/sessionStore';

async function registerWorkerForSession(): Promise<void> {
  try {
    await navigator.serviceWorker.register(
      getSession() ? '/service-worker.js' : '/spectator-worker.js',
    );
  } catch (error) {
    // Registration fails offline, and the next page load repeats it.
    console.warn('Service worker registration failed', error);
  }
}

/** Caches the spectator screens for offline use, and the director screens once there is a session. */
export function registerServiceWorker(): void {
  registerWorkerForSession();
  useSessionStore.subscribe(({session}) => {
    if (session) {
      registerWorkerForSession();
    }
  });
}
