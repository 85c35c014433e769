import type {QueuedWriteRow} from '../database/rows';
import {getWriteDefinition} from './writeDefinitions';

type Write = Pick<QueuedWriteRow, 'type' | 'input' | 'request'>;

/** Returns true if the writes set a common value, so that one can replace the other. */
export function hasSameTarget(first: Write, second: Write): boolean {
  const firstKeys = listTargetKeys(first);
  return listTargetKeys(second).some(key => firstKeys.includes(key));
}

function listTargetKeys({type, input, request}: Write): string[] {
  return (
    getWriteDefinition(type).listTargetKeys?.(input) ?? [
      `${type} ${request.url}`,
    ]
  );
}
