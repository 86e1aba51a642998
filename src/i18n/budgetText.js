import {
  BUILDING_TYPES,
  getPriceRange,
  hasAreaRange,
  isPriceRangeBounded,
  MAX_PRICE_MANWON,
  MIN_PRICE_MANWON,
} from '../domain/budget';
import { formatDistance, formatPrice, joinParts } from './format';
import { BUILDING_TYPE_LABELS, DEAL_TYPE_LABELS } from './labels';

const formatPriceBound = (priceManwon) => (priceManwon === 0 ? '0원' : formatPrice(priceManwon));

function describePriceRange({ minPriceManwon, maxPriceManwon }) {
  if (minPriceManwon === MIN_PRICE_MANWON) return `${formatPriceBound(maxPriceManwon)} 이하`;
  if (maxPriceManwon === MAX_PRICE_MANWON) return `${formatPrice(minPriceManwon)} 이상`;
  return `${formatPrice(minPriceManwon)}~${formatPrice(maxPriceManwon)}`;
}

/** 전세 3억 이하, or 매매 · 예산 제한 없음 */
export function describeBudgetPrice(budget) {
  const dealTypeLabel = DEAL_TYPE_LABELS[budget.dealType];
  const priceRange = getPriceRange(budget);
  return isPriceRangeBounded(priceRange)
    ? `${dealTypeLabel} ${describePriceRange(priceRange)}`
    : joinParts(dealTypeLabel, '예산 제한 없음');
}

/** Returns null for an unbounded range. */
export function describeAreaRange({ minAreaM2, maxAreaM2 }) {
  if (!hasAreaRange({ minAreaM2, maxAreaM2 })) return null;
  if (minAreaM2 === null) return `${maxAreaM2}㎡ 이하`;
  if (maxAreaM2 === null) return `${minAreaM2}㎡ 이상`;
  return minAreaM2 === maxAreaM2 ? `${minAreaM2}㎡` : `${minAreaM2}~${maxAreaM2}㎡`;
}

export const describeRenewalFilter = ({ dealType, excludesRenewals }) =>
  dealType === 'jeonse' && excludesRenewals ? '갱신 제외' : null;

/** Describes the filters in the budget sheet's collapsed part; empty when none is active. */
export const describeAdvancedFilters = (budget) =>
  joinParts(
    budget.maxSubwayDistanceM !== null && `역 ${formatDistance(budget.maxSubwayDistanceM)} 이내`,
    describeRenewalFilter(budget),
    budget.matchesAnySize && '일부 면적 포함',
  );

/** Describes everything except the deal type and the price range. */
export function describeBudgetFilters(budget) {
  const typesText =
    budget.types.length === BUILDING_TYPES.length
      ? '모든 유형'
      : budget.types.map((type) => BUILDING_TYPE_LABELS[type]).join(', ');
  return joinParts(typesText, describeAreaRange(budget), describeAdvancedFilters(budget));
}
