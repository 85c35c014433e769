import BackgroundFetch from 'react-native-background-fetch';

import {
  createBackgroundFetch,
  registerHeadlessFetch,
} from '../../src/platform/native/nativeBackgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function runFetchEvent(task) {
  const unregisterTask = createBackgroundFetch().registerTask(task);
  const [, handleEvent] = BackgroundFetch.configure.mock.lastCall;
  await handleEvent('task-1');
  unregisterTask();
}

test('reports completion only after the task has finished', async () => {
  let finishCountDuringTask;

  await runFetchEvent(async () => {
    await Promise.resolve();
    finishCountDuringTask = BackgroundFetch.finish.mock.calls.length;
  });

  expect(finishCountDuringTask).toBe(0);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('reports completion when the task fails', async () => {
  await runFetchEvent(() => Promise.reject(new Error('network failure')));

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('reports completion when the system times out', () => {
  createBackgroundFetch();
  const [, , handleTimeout] = BackgroundFetch.configure.mock.lastCall;

  handleTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('a headless fetch runs the tasks of a temporary runtime', async () => {
  const steps = [];
  registerHeadlessFetch(async () => {
    const unregisterTask = createBackgroundFetch().registerTask(async () => {
      steps.push('task');
    });
    return {
      stop() {
        unregisterTask();
        steps.push('stop');
      },
    };
  });
  const [handleEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

  await handleEvent({taskId: 'task-1', timeout: false});

  expect(steps).toEqual(['task', 'stop']);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
