import { memoizeByObject } from '../utils/memoize';
import { computeMedian, computeMedianInPlace } from './statistics';
import { createTransactionPredicate, getSizeM2, getSizeRange } from './transactionFilter';

/**
 * @typedef {object} ComplexPrice
 * @property {import('./types').ComplexSummary} complex
 * @property {number | null} sizeM2 The size that the median covers; null for every size.
 * @property {number} medianPriceManwon
 * @property {number} transactionCount
 */

export const summarizePrices = (transactions) => ({
  medianPriceManwon: computeMedian(transactions.map((transaction) => transaction.priceManwon)),
  transactionCount: transactions.length,
});

/** Returns one summary per size, smallest size first. */
export function summarizePricesBySize(transactions) {
  const transactionsBySize = new Map();
  for (const transaction of transactions) {
    const sizeM2 = getSizeM2(transaction.areaM2);
    if (!transactionsBySize.has(sizeM2)) transactionsBySize.set(sizeM2, []);
    transactionsBySize.get(sizeM2).push(transaction);
  }
  return [...transactionsBySize]
    .map(([sizeM2, sizeTransactions]) => ({ sizeM2, ...summarizePrices(sizeTransactions) }))
    .sort((left, right) => left.sizeM2 - right.sizeM2);
}

/** The parts of a budget that medians depend on. Editing any other part reuses the medians. */
export const getMedianFilter = ({ types, minAreaM2, maxAreaM2, excludesRenewals }) => ({
  types,
  minAreaM2,
  maxAreaM2,
  excludesRenewals,
});

/**
 * Computes the median of each complex that has a matching transaction, and the pooled median.
 * All prices share one typed array, because its native sort needs no comparator.
 *
 * @returns {{complexPrices: ComplexPrice[], medianPriceManwon: ?number, transactionCount: number}}
 */
export const computeComplexPrices = memoizeByObject((complexes, medianFilter) => {
  const matchesFilter = createTransactionPredicate(medianFilter);
  const candidates = complexes.filter((complex) => medianFilter.types.includes(complex.type));
  const capacity = candidates.reduce((count, complex) => count + complex.transactions.length, 0);
  const prices = new Uint32Array(capacity);
  const complexPrices = [];
  let priceCount = 0;

  candidates.forEach((complex) => {
    const { transactions } = complex;
    const startIndex = priceCount;
    for (let index = 0; index < transactions.length; index++) {
      const transaction = transactions[index];
      if (matchesFilter(transaction)) prices[priceCount++] = transaction.priceManwon;
    }
    const transactionCount = priceCount - startIndex;
    if (transactionCount === 0) return;

    const medianPriceManwon = computeMedianInPlace(prices.subarray(startIndex, priceCount));
    complexPrices.push({ complex, sizeM2: null, medianPriceManwon, transactionCount });
  });

  return {
    complexPrices,
    medianPriceManwon: computeMedianInPlace(prices.subarray(0, priceCount)),
    transactionCount: priceCount,
  };
});

/**
 * For each entry of `complexPrices`, the medians of its sizes.
 *
 * @returns {ComplexPrice[][]}
 */
export const computeSizePrices = memoizeByObject((complexPrices, medianFilter) => {
  const matchesFilter = createTransactionPredicate(medianFilter);
  return complexPrices.map(({ complex }) =>
    summarizePricesBySize(complex.transactions.filter(matchesFilter)).map((sizeSummary) => ({
      complex,
      ...sizeSummary,
    })),
  );
});

/** Returns the newest of the transactions behind the median. The API orders them newest first. */
export function findLatestTransaction({ complex, sizeM2 }, budget) {
  const filter = sizeM2 === null ? budget : { ...budget, ...getSizeRange(sizeM2) };
  return complex.transactions.find(createTransactionPredicate(filter));
}
