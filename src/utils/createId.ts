import {v4 as createUuid} from 'uuid';

/** Returns a random UUID, so that queued writes can refer to a resource before the server has it. */
export function createId(): string {
  return createUuid();
}
