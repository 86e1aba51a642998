import { getLocales } from 'expo-localization';

import { MISSING_VALUE } from './labels';

const MANWON_PER_EOK = 10_000;
const M2_PER_PYEONG = 3.3058;
// Absorbs binary rounding error before truncation: 0.57 * 100 is 56.99999999999999.
const TRUNCATION_EPSILON = 1e-9;

// The interface is Korean whatever the device's language, and so are its number formats.
const koreanLocale = getLocales().find((locale) => locale.languageCode === 'ko');
const numberFormat = new Intl.NumberFormat(koreanLocale?.languageTag ?? 'ko-KR');

/** Wraps `format` so that a null, absent or non-numeric value gives the missing-value dash. */
const createFormatter = (format) => (value) =>
  Number.isFinite(value) ? format(value) : MISSING_VALUE;

const createCountFormatter = (unit) => createFormatter((count) => `${formatInteger(count)}${unit}`);

const truncate = (value) => Math.floor(value + TRUNCATION_EPSILON);

export const formatInteger = createFormatter((value) => numberFormat.format(Math.round(value)));
export const formatWorkerCount = createCountFormatter('명');
export const formatComplexCount = createCountFormatter('곳');
export const formatTransactionCount = createCountFormatter('건');
export const formatUnitCount = createCountFormatter('세대');
export const formatYear = createFormatter((year) => `${year}년`);

export const formatWorkerDensity = createFormatter((perKm2) =>
  perKm2 < 1 ? '1명 미만' : formatWorkerCount(perKm2),
);

/** 9,500만, 2억, 8억 3,250만 */
export const formatPrice = createFormatter((priceManwon) => {
  const roundedPrice = Math.round(priceManwon);
  const eok = Math.floor(roundedPrice / MANWON_PER_EOK);
  const manwon = roundedPrice % MANWON_PER_EOK;
  if (eok === 0) return `${formatInteger(manwon)}만`;
  if (manwon === 0) return `${formatInteger(eok)}억`;
  return `${formatInteger(eok)}억 ${formatInteger(manwon)}만`;
});

/** 8.5억, for chart axes. */
export const formatCompactPrice = createFormatter((priceManwon) =>
  priceManwon < MANWON_PER_EOK ? formatPrice(priceManwon) : `${priceManwon / MANWON_PER_EOK}억`,
);

export const formatDistance = createFormatter((distanceM) => {
  const roundedDistanceM = Math.round(distanceM / 10) * 10;
  if (roundedDistanceM < 1000) return `${roundedDistanceM} m`;
  return `${(Math.round(roundedDistanceM / 100) / 10).toFixed(1)} km`;
});

/** Truncates to one decimal, so that displayed shares never add up to more than 100%. */
export const formatShare = createFormatter((share) => {
  const tenthsOfPercent = truncate(share * 1000);
  if (tenthsOfPercent === 0) return '0.1% 미만';
  return `${(tenthsOfPercent / 10).toFixed(1)}%`;
});

export const formatWholePercent = createFormatter((share) => `${truncate(share * 100)}%`);

/** Truncates to two decimals, so that 84.998 is not displayed as the next size. */
export const formatArea = createFormatter((areaM2) => `${truncate(areaM2 * 100) / 100}㎡`);

export const formatPyeong = createFormatter(
  (areaM2) => `전용 ${(areaM2 / M2_PER_PYEONG).toFixed(1)}평`,
);

export const formatFloor = createFormatter((floor) =>
  floor < 0 ? `지하 ${-floor}층` : `${floor}층`,
);

/** 2026-12-06 → 2026.12.06, and 2026-12 → 2026.12 */
export const formatDate = (isoDate) => (isoDate ? isoDate.replace(/-/g, '.') : MISSING_VALUE);

/** 2026-12-06 → 26.12.06, and 2026-12 → 26.12 */
export const formatShortDate = (isoDate) => formatDate(isoDate?.slice(2));

/** 1월 9일, in the device's time zone. */
export function formatMonthAndDay(timestamp) {
  const date = new Date(timestamp);
  return `${date.getMonth() + 1}월 ${date.getDate()}일`;
}

/** Joins the parts that are present with a middle dot. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
