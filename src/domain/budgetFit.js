import min from 'lodash/min';
import sumBy from 'lodash/sumBy';

import { getPriceRange, MAX_PRICE_MANWON, replaceMaxPrice } from './budget';
import { computeComplexPrices, getMedianFilter } from './complexPrices';

function getCandidatePrices(complexes, budget) {
  const { maxSubwayDistanceM } = budget;
  const { complexPrices, getSizePrices } = computeComplexPrices(complexes, getMedianFilter(budget));
  const isNearStation = ({ complex: { nearestSubway } }) =>
    nearestSubway !== null && nearestSubway.distanceM <= maxSubwayDistanceM;

  return {
    prices: maxSubwayDistanceM === null ? complexPrices : complexPrices.filter(isNearStation),
    getSizePrices,
  };
}

/**
 * Returns one price for each complex that fits: its overall median or, with
 * `budget.matchesAnySize`, the median of its largest size that fits.
 *
 * @param {import('./types').ComplexSummary[]} complexes
 * @returns {import('./complexPrices').ComplexPrice[]}
 */
export function filterComplexesByBudget(complexes, budget) {
  const { prices, getSizePrices } = getCandidatePrices(complexes, budget);
  const { minPriceManwon, maxPriceManwon } = getPriceRange(budget);
  const isInPriceRange = ({ medianPriceManwon }) =>
    medianPriceManwon >= minPriceManwon && medianPriceManwon <= maxPriceManwon;
  if (!budget.matchesAnySize) return prices.filter(isInPriceRange);

  function findFittingPrice(price) {
    if (isInPriceRange(price)) return price;
    // No size can fit when all of the complex's prices lie on one side of the range.
    if (price.lowestPriceManwon > maxPriceManwon) return null;
    if (price.highestPriceManwon < minPriceManwon) return null;
    return getSizePrices(price.complex).findLast(isInPriceRange);
  }
  return prices.map(findFittingPrice).filter(Boolean);
}

function listCandidateMedians(complexes, budget) {
  const { prices, getSizePrices } = getCandidatePrices(complexes, budget);
  const sizePrices = budget.matchesAnySize
    ? prices.flatMap(({ complex }) => getSizePrices(complex))
    : [];
  return [...prices, ...sizePrices].map((price) => price.medianPriceManwon);
}

/** For lists without a match: the lowest higher maximum that gives one, with the match count. */
export function findSmallestBudgetRaise(complexLists, budget) {
  const currentMaxPriceManwon = getPriceRange(budget).maxPriceManwon;
  const nextMedian = min(
    complexLists
      .flatMap((complexes) => listCandidateMedians(complexes, budget))
      .filter((median) => median > currentMaxPriceManwon && median <= MAX_PRICE_MANWON),
  );
  if (nextMedian === undefined) return null;

  const maxPriceManwon = Math.ceil(nextMedian);
  const raisedBudget = replaceMaxPrice(budget, maxPriceManwon);
  const matchCount = sumBy(
    complexLists,
    (complexes) => filterComplexesByBudget(complexes, raisedBudget).length,
  );
  return { maxPriceManwon, matchCount };
}
