import type {RunExclusively} from './LocalDatabase';

/** Serializes tasks within one JavaScript runtime. */
export function createProcessLock(): RunExclusively {
  const lastTasks = new Map<string, Promise<unknown>>();

  return (lockName, task) => {
    const previousTask = lastTasks.get(lockName) ?? Promise.resolve();
    const result = previousTask.then(task, task);
    lastTasks.set(lockName, result);
    return result;
  };
}
