const MAX_CACHE_SIZE = 1000;

/** Returns the value of `key`, computing it on first use. A full `cache` is emptied. */
export function getCached<Value>(
  cache: Map<string, Value>,
  key: string,
  computeValue: (key: string) => Value,
): Value {
  let value = cache.get(key);
  if (value === undefined) {
    if (cache.size >= MAX_CACHE_SIZE) {
      cache.clear();
    }
    value = computeValue(key);
    cache.set(key, value);
  }
  return value;
}
