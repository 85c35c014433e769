import {createId} from '../utils/createId';
import type {LocalDatabase} from './LocalDatabase';
import {updateStoredValue} from './storedValues';

/** Returns the random id of this installation, creating it on first use. */
export function getDeviceId(database: LocalDatabase): Promise<string> {
  return updateStoredValue<string>(
    database,
    'deviceId',
    deviceId => deviceId ?? createId(),
  );
}
