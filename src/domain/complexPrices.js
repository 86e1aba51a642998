import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import { memoizeByObject } from '../utils/memoize';
import { computeMedian, getSortedMedian } from './statistics';
import { createTransactionPredicate, getSizeM2, getSizeRange } from './transactionFilter';

/**
 * @typedef {object} ComplexPrice
 * @property {import('./types').ComplexSummary} complex
 * @property {number | null} sizeM2 The size that the median covers; null for every size.
 * @property {number} medianPriceManwon
 * @property {number} transactionCount
 * @property {number} [lowestPriceManwon] Present when `sizeM2` is null.
 * @property {number} [highestPriceManwon] Present when `sizeM2` is null.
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

const countTransactions = memoizeByObject((complexes) =>
  sumBy(complexes, (complex) => complex.transactions.length),
);

/** The parts of a budget that medians depend on. Editing any other part reuses the medians. */
export const getMedianFilter = ({ types, minAreaM2, maxAreaM2, excludesRenewals }) => ({
  types,
  minAreaM2,
  maxAreaM2,
  excludesRenewals,
});

/**
 * Computes a ComplexPrice for each complex that has a matching transaction, and the pooled median.
 * `getSizePrices(complex)` computes one ComplexPrice per size on first use.
 * All prices share one typed array, because its native sort needs no comparator.
 */
export const computeComplexPrices = memoizeByObject((complexes, medianFilter) => {
  const matchesFilter = createTransactionPredicate(medianFilter);
  const prices = new Uint32Array(countTransactions(complexes));
  const complexPrices = [];
  let endIndex = 0;

  for (const complex of complexes) {
    if (!medianFilter.types.includes(complex.type)) continue;
    const { transactions } = complex;
    const startIndex = endIndex;
    for (let index = 0; index < transactions.length; index++) {
      const transaction = transactions[index];
      if (matchesFilter(transaction)) prices[endIndex++] = transaction.priceManwon;
    }
    const transactionCount = endIndex - startIndex;
    if (transactionCount === 0) continue;

    if (transactionCount > 1) prices.subarray(startIndex, endIndex).sort();
    complexPrices.push({
      complex,
      sizeM2: null,
      medianPriceManwon: getSortedMedian(prices, startIndex, endIndex),
      transactionCount,
      lowestPriceManwon: prices[startIndex],
      highestPriceManwon: prices[endIndex - 1],
    });
  }

  return {
    complexPrices,
    medianPriceManwon: getSortedMedian(prices.subarray(0, endIndex).sort(), 0, endIndex),
    transactionCount: endIndex,
    getSizePrices: memoize((complex) =>
      summarizePricesBySize(complex.transactions.filter(matchesFilter)).map((sizeSummary) => ({
        complex,
        ...sizeSummary,
      })),
    ),
  };
});

/** Returns the newest of the transactions behind the median. The API orders them newest first. */
export function findLatestTransaction({ complex, sizeM2 }, budget) {
  const filter = sizeM2 === null ? budget : { ...budget, ...getSizeRange(sizeM2) };
  return complex.transactions.find(createTransactionPredicate(filter));
}
