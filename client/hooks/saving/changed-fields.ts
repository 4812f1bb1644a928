/** Returns the fields of `values` that differ from at least one of `baselines`. */
export function getChangedFields<Values extends object>(
  values: Values,
  baselines: NoInfer<Values>[],
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    const json = JSON.stringify(values[name]);
    if (baselines.some((baseline) => JSON.stringify(baseline[name]) !== json)) {
      changes[name] = values[name];
    }
  }
  return changes;
}

export function hasChangedFields<Values extends object>(
  values: Values,
  baselines: NoInfer<Values>[],
): boolean {
  return Object.keys(getChangedFields(values, baselines)).length > 0;
}
