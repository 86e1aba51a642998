import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import { memoizeByObject } from '../utils/memoize';
import { filterComplexesByBudget } from './budgetFit';
import { computeComplexPrices, getMedianFilter } from './complexPrices';
import { isDong } from './regions';

const NO_COMPLEXES = [];

const groupComplexesByDong = memoizeByObject((complexes) =>
  groupBy(complexes, (complex) => complex.dongCode),
);

const groupMatchesByDong = memoizeByObject((matches) =>
  groupBy(matches, (match) => match.complex.dongCode),
);

const summarizeComplexes = memoizeByObject((complexes, budget) => {
  const { medianPriceManwon, transactionCount } = computeComplexPrices(
    complexes,
    getMedianFilter(budget),
  );
  const matches = filterComplexesByBudget(complexes, budget);
  return { complexes, matches, medianPriceManwon, transactionCount };
});

/**
 * Returns a neighbourhood's complexes, those that fit `budget` (`matches`), and the median of its
 * pooled transactions, which ignores the price range and the distance to a station.
 *
 * @param {import('./types').Region} neighbourhood A statistics region or a dong.
 * @param {import('./types').ComplexSummary[]} partitionRows Its statistics region's complexes.
 */
export function summarizeNeighbourhood(neighbourhood, partitionRows, budget) {
  const complexes = isDong(neighbourhood)
    ? (groupComplexesByDong(partitionRows)[neighbourhood.code] ?? NO_COMPLEXES)
    : partitionRows;
  return summarizeComplexes(complexes, budget);
}

/** Lists every dong of `statRegion` with its number of `matches`, highest first. */
export function rankDongsByMatchCount(statRegion, matches, regionIndex) {
  const matchesByDongCode = groupMatchesByDong(matches);
  const dongCounts = regionIndex.getDongs(statRegion).map((dong) => ({
    dong,
    matchCount: (matchesByDongCode[dong.code] ?? []).length,
  }));
  return orderBy(dongCounts, ['matchCount', ({ dong }) => dong.nameKo], ['desc', 'asc']);
}
