import mean from 'lodash/mean';

/** Returns the median of a typed array, or null if it is empty. Sorts `values` in place. */
export function computeMedianInPlace(values) {
  if (values.length === 0) return null;
  values.sort();
  const middleIndex = Math.floor(values.length / 2);
  return values.length % 2 === 1
    ? values[middleIndex]
    : (values[middleIndex - 1] + values[middleIndex]) / 2;
}

/** Skips missing values. Returns null if none remains. */
export function computeMedian(values) {
  return computeMedianInPlace(new Float64Array(values.filter(Number.isFinite)));
}

/** Skips missing values. Returns null if none remains. */
export function computeMean(values) {
  const numbers = values.filter(Number.isFinite);
  return numbers.length > 0 ? mean(numbers) : null;
}

/** Returns `part / total`, or null if either is missing or `total` is zero. */
export function computeRatio(part, total) {
  return Number.isFinite(part) && total > 0 ? part / total : null;
}
