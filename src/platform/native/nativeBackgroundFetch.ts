import SystemBackgroundFetch from 'react-native-background-fetch';

import type {BackgroundFetch} from '../PlatformServices';

/** The shortest interval that iOS and Android allow. */
const FETCH_INTERVAL_MINUTES = 15;

const tasks = new Set<() => Promise<void>>();

async function runTasks(): Promise<void> {
  await Promise.allSettled([...tasks].map(task => task()));
}

export function createBackgroundFetch(): BackgroundFetch {
  SystemBackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: SystemBackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    async taskId => {
      await runTasks();
      SystemBackgroundFetch.finish(taskId);
    },
    timedOutTaskId => SystemBackgroundFetch.finish(timedOutTaskId),
  ).catch(status => {
    // Expected when the user has turned off Background App Refresh.
    console.warn(`background fetch is unavailable: status ${status}`);
  });

  return {
    registerTask(task) {
      tasks.add(task);
      return () => {
        tasks.delete(task);
      };
    },
  };
}

/**
 * Handles the fetch that Android delivers to a terminated app. No component is mounted then, so
 * `startRuntime` must register the tasks.
 */
export function registerHeadlessFetch(
  startRuntime: () => Promise<{stop: () => void}>,
): void {
  SystemBackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    try {
      if (!timeout) {
        const runtime = await startRuntime();
        await runTasks();
        runtime.stop();
      }
    } finally {
      SystemBackgroundFetch.finish(taskId);
    }
  });
}
