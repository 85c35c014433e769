export interface Changes<Values> {
  changes: Partial<Values>;
  /** The values that `changes` replaces. */
  previous: Partial<Values>;
}

/** Returns the properties of `edited` that are not identical to those of `current`. */
export function findChanges<Values extends object>(
  current: NoInfer<Values>,
  edited: Values,
): Changes<Values> {
  const result: Changes<Values> = {changes: {}, previous: {}};
  for (const key of Object.keys(edited) as (keyof Values)[]) {
    if (edited[key] !== current[key]) {
      result.changes[key] = edited[key];
      result.previous[key] = current[key];
    }
  }
  return result;
}
