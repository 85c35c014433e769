import {usePlatformServices} from '../runtime/usePlatformServices';
import {useTableRows} from './useTableRows';

/** Returns the stored value for `key`, or undefined while it is absent or not yet read. */
export function useStoredValue<Value>(key: string): Value | undefined {
  const rows = useTableRows(usePlatformServices().database.storedValues);
  return rows?.find(row => row.id === key)?.value as Value | undefined;
}
