import max from 'lodash/max';
import min from 'lodash/min';

import {
  formatArea,
  formatDate,
  formatFloor,
  formatPrice,
  formatTransactionCount,
  joinParts,
} from './format';

export const describeUnit = ({ areaM2, floor }) =>
  joinParts(formatArea(areaM2), formatFloor(floor));

export const describeTransaction = (transaction) =>
  joinParts(
    formatDate(transaction.contractDate),
    formatPrice(transaction.priceManwon),
    describeUnit(transaction),
    transaction.isRenewal && '갱신',
  );

/** The price chart's text summary for screen readers. */
export function describeChart(transactions) {
  const dates = transactions.map((transaction) => transaction.contractDate);
  const prices = transactions.map((transaction) => transaction.priceManwon);
  return [
    `실거래가 차트: ${formatDate(min(dates))}부터 ${formatDate(max(dates))}까지`,
    formatTransactionCount(transactions.length),
    `최저 ${formatPrice(min(prices))}`,
    `최고 ${formatPrice(max(prices))}`,
  ].join(', ');
}
