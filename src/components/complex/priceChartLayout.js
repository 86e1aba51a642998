import { scaleLinear, scaleUtc } from 'd3-scale';
import max from 'lodash/max';
import min from 'lodash/min';
import minBy from 'lodash/minBy';

import { isPriceRangeBounded } from '../../domain/budget';

export const CHART_HEIGHT = 168;

const MARGIN = { top: 10, right: 14, bottom: 24, left: 56 };
const PRICE_PADDING_RATIO = 0.04;
const MIN_MONTH_TICK_SPACING = 64;
const MAX_PRESS_DISTANCE = 32;

/** The time axis covers at least the 12 months up to `refMonth`, and never goes beyond it. */
function createTimeScale(transactions, refMonth, range) {
  const [year, month] = refMonth.split('-').map(Number);
  const periodStart = Date.UTC(year - 1, month, 1);
  const periodEnd = Date.UTC(year, month, 0);
  const firstContractDate = min(transactions.map((transaction) => transaction.contractDate));
  return scaleUtc([Math.min(Date.parse(firstContractDate), periodStart), periodEnd], range);
}

/** The padding also gives the axis a height when every price is the same. */
function createPriceScale(transactions, range) {
  const prices = transactions.map((transaction) => transaction.priceManwon);
  const padding = max(prices) * PRICE_PADDING_RATIO;
  const domain = [Math.max(min(prices) - padding, 0), max(prices) + padding];
  return scaleLinear(domain, range).nice(4).clamp(true);
}

function listMonthTicks(timeScale) {
  const [left, right] = timeScale.range();
  const [start, end] = timeScale.domain();
  const monthStarts = [];
  for (let offset = 0; ; offset++) {
    const monthStart = new Date(Date.UTC(end.getUTCFullYear(), end.getUTCMonth() - offset, 1));
    if (monthStart < start) break;
    monthStarts.push(monthStart);
  }
  const step = Math.ceil((monthStarts.length * MIN_MONTH_TICK_SPACING) / (right - left));
  return monthStarts
    .filter((monthStart, index) => index % step === 0)
    .map((date) => ({ month: date.toISOString().slice(0, 7), x: timeScale(date) }));
}

/** Positions the points, ticks and budget band. `transactions` must not be empty. */
export function computeChartLayout({ transactions, refMonth, priceRange, width }) {
  const left = MARGIN.left;
  const right = width - MARGIN.right;
  const timeScale = createTimeScale(transactions, refMonth, [left, right]);
  const priceScale = createPriceScale(transactions, [CHART_HEIGHT - MARGIN.bottom, MARGIN.top]);
  const bandTop = priceScale(priceRange.maxPriceManwon);
  const bandHeight = priceScale(priceRange.minPriceManwon) - bandTop;

  return {
    left,
    right,
    points: transactions.map((transaction) => ({
      transaction,
      x: timeScale(Date.parse(transaction.contractDate)),
      y: priceScale(transaction.priceManwon),
    })),
    priceTicks: priceScale.ticks(4).map((price) => ({ priceManwon: price, y: priceScale(price) })),
    monthTicks: listMonthTicks(timeScale),
    budgetBand:
      isPriceRangeBounded(priceRange) && bandHeight > 0 ? { y: bandTop, height: bandHeight } : null,
  };
}

/** Returns the point nearest to a press, or null if none is within MAX_PRESS_DISTANCE. */
export function findPressedPoint(points, { locationX, locationY }) {
  const getDistance = (point) => Math.hypot(point.x - locationX, point.y - locationY);
  const nearestPoint = minBy(points, getDistance);
  return getDistance(nearestPoint) <= MAX_PRESS_DISTANCE ? nearestPoint : null;
}

/** One path for all the circles: a native view for each of a thousand points is too slow. */
export function buildCirclesPath(points, radius) {
  const circle = `a${radius},${radius} 0 1,0 ${2 * radius},0a${radius},${radius} 0 1,0 ${-2 * radius},0`;
  return points.map(({ x, y }) => `M${(x - radius).toFixed(1)},${y.toFixed(1)}${circle}`).join('');
}
