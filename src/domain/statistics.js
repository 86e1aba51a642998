import mean from 'lodash/mean';

/** Returns the median of the sorted range `[startIndex, endIndex)`, or null if it is empty. */
export function getSortedMedian(values, startIndex, endIndex) {
  if (startIndex === endIndex) return null;
  const middleIndex = (startIndex + endIndex - 1) / 2;
  return (values[Math.floor(middleIndex)] + values[Math.ceil(middleIndex)]) / 2;
}

/** Skips missing values. Returns null if none remains. */
export function computeMedian(values) {
  const sortedValues = new Float64Array(values.filter(Number.isFinite)).sort();
  return getSortedMedian(sortedValues, 0, sortedValues.length);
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
