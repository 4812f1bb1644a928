const MAX_ENTRY_COUNT = 10_000;

type InstantReader<Result> = (instantMs: number, timezone: string) => Result;

/** Caches the results of `readInstant`, since `Intl` is slow and slot queries and renders repeat their instants. */
export function memoizeByInstant<Result>(
  readInstant: InstantReader<Result>,
): InstantReader<Result> {
  const resultByKey = new Map<string, Result>();
  return (instantMs, timezone) => {
    const key = `${timezone} ${instantMs}`;
    const result = resultByKey.get(key) ?? readInstant(instantMs, timezone);
    if (resultByKey.size >= MAX_ENTRY_COUNT) resultByKey.clear();
    resultByKey.set(key, result);
    return result;
  };
}
