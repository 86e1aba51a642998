import min from 'lodash/min';
import sumBy from 'lodash/sumBy';

import { getPriceRange, MAX_PRICE_MANWON, replaceMaxPrice } from './budget';
import { computeComplexPrices, computeSizePrices, getMedianFilter } from './complexPrices';

function isWithinSubwayDistance({ nearestSubway }, maxSubwayDistanceM) {
  if (maxSubwayDistanceM === null) return true;
  return nearestSubway !== null && nearestSubway.distanceM <= maxSubwayDistanceM;
}

function getCandidatePrices(complexes, budget) {
  const medianFilter = getMedianFilter(budget);
  const { complexPrices } = computeComplexPrices(complexes, medianFilter);
  const sizePrices = budget.matchesAnySize ? computeSizePrices(complexPrices, medianFilter) : [];
  return { complexPrices, sizePrices };
}

/**
 * Returns one price for each complex that fits: its overall median or, with
 * `budget.matchesAnySize`, the median of its largest size that fits.
 *
 * @param {import('./types').ComplexSummary[]} complexes
 * @returns {import('./complexPrices').ComplexPrice[]}
 */
export function filterComplexesByBudget(complexes, budget) {
  const { complexPrices, sizePrices } = getCandidatePrices(complexes, budget);
  const { minPriceManwon, maxPriceManwon } = getPriceRange(budget);
  const isInPriceRange = ({ medianPriceManwon }) =>
    medianPriceManwon >= minPriceManwon && medianPriceManwon <= maxPriceManwon;

  return complexPrices
    .map((price, index) =>
      isInPriceRange(price) ? price : sizePrices[index]?.findLast(isInPriceRange),
    )
    .filter((price) => price && isWithinSubwayDistance(price.complex, budget.maxSubwayDistanceM));
}

/** Returns the lowest higher maximum that adds a match in any list, with the match count. */
export function findSmallestBudgetRaise(complexLists, budget) {
  const currentMaxPriceManwon = getPriceRange(budget).maxPriceManwon;
  const maxPriceManwon = min(
    complexLists
      .map((complexes) => getCandidatePrices(complexes, budget))
      .flatMap(({ complexPrices, sizePrices }) => [...complexPrices, ...sizePrices.flat()])
      .filter((price) => isWithinSubwayDistance(price.complex, budget.maxSubwayDistanceM))
      .map((price) => Math.ceil(price.medianPriceManwon))
      .filter((price) => price > currentMaxPriceManwon && price <= MAX_PRICE_MANWON),
  );
  if (maxPriceManwon === undefined) return null;

  const raisedBudget = replaceMaxPrice(budget, maxPriceManwon);
  const matchCount = sumBy(
    complexLists,
    (complexes) => filterComplexesByBudget(complexes, raisedBudget).length,
  );
  return { maxPriceManwon, matchCount };
}
