import type {LocalDatabase} from './LocalDatabase';

export async function readStoredValue<Value>(
  database: LocalDatabase,
  key: string,
): Promise<Value | undefined> {
  const row = await database.storedValues.find(key);
  return row?.value as Value | undefined;
}

/** `value` must be serializable as JSON. */
export function writeStoredValue(
  database: LocalDatabase,
  key: string,
  value: unknown,
): Promise<void> {
  return database.storedValues.save([{id: key, value}]);
}

/** Replaces the value atomically and returns the result of `update`. */
export function updateStoredValue<Value>(
  database: LocalDatabase,
  key: string,
  update: (currentValue: Value | undefined) => Value,
): Promise<Value> {
  return database.runExclusively(`storedValues/${key}`, async () => {
    const currentValue = await readStoredValue<Value>(database, key);
    const value = update(currentValue);
    if (value !== currentValue) {
      await writeStoredValue(database, key, value);
    }
    return value;
  });
}
