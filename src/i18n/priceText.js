import { describeAreaRange, describeRenewalFilter } from './budgetText';
import { formatTransactionCount, joinParts } from './format';
import { DEAL_TYPE_LABELS } from './labels';

/** 19건, or null without transactions: a missing median is displayed with no count. */
export const describeTransactionCount = (price) =>
  price?.transactionCount > 0 ? formatTransactionCount(price.transactionCount) : null;

/** 전세 중위가 · 12,839건 */
export const describeNeighbourhoodMedian = (dealType, summary) =>
  joinParts(`${DEAL_TYPE_LABELS[dealType]} 중위가`, describeTransactionCount(summary));

/** 전세 12개월 중위가 · 59~84㎡ · 갱신 제외 · 19건 */
export const describeComplexMedian = (transactionFilter, price) =>
  joinParts(
    `${DEAL_TYPE_LABELS[transactionFilter.dealType]} 12개월 중위가`,
    describeAreaRange(transactionFilter),
    describeRenewalFilter(transactionFilter),
    describeTransactionCount(price),
  );
