export const DEAL_TYPES = ['purchase', 'jeonse'];
export const BUILDING_TYPES = ['apartment', 'villa', 'officetel'];
export const MIN_PRICE_MANWON = 0;
export const MAX_PRICE_MANWON = 9_999_999;
export const SUBWAY_DISTANCE_LIMITS_M = [500, 1000];

const UNBOUNDED_PRICE_RANGE = {
  minPriceManwon: MIN_PRICE_MANWON,
  maxPriceManwon: MAX_PRICE_MANWON,
};

export const DEFAULT_BUDGET = {
  dealType: 'purchase',
  priceRanges: { purchase: UNBOUNDED_PRICE_RANGE, jeonse: UNBOUNDED_PRICE_RANGE },
  types: BUILDING_TYPES,
  minAreaM2: null,
  maxAreaM2: null,
  maxSubwayDistanceM: null,
  excludesRenewals: false,
  matchesAnySize: false,
};

export const getPriceRange = (budget) => budget.priceRanges[budget.dealType];

export const isPriceRangeBounded = ({ minPriceManwon, maxPriceManwon }) =>
  minPriceManwon > MIN_PRICE_MANWON || maxPriceManwon < MAX_PRICE_MANWON;

export const hasAreaRange = ({ minAreaM2, maxAreaM2 }) => minAreaM2 !== null || maxAreaM2 !== null;

export function replaceMaxPrice(budget, maxPriceManwon) {
  const priceRange = { ...getPriceRange(budget), maxPriceManwon };
  return { ...budget, priceRanges: { ...budget.priceRanges, [budget.dealType]: priceRange } };
}
