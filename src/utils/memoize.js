const MAX_RESULTS_PER_OBJECT = 4;

/**
 * Memoises `compute(object, options)` by the identity of `object` and the JSON of `options`.
 * The results are garbage collected with `object`, so a released partition leaves nothing behind.
 */
export function memoizeByObject(compute) {
  const resultsByObject = new WeakMap();

  return (object, options) => {
    if (!resultsByObject.has(object)) resultsByObject.set(object, new Map());
    const results = resultsByObject.get(object);
    const key = JSON.stringify(options);
    const result = results.has(key) ? results.get(key) : compute(object, options);

    // A Map iterates in insertion order, so reinsertion keeps the least recently used key first.
    results.delete(key);
    results.set(key, result);
    if (results.size > MAX_RESULTS_PER_OBJECT) results.delete(results.keys().next().value);
    return result;
  };
}
