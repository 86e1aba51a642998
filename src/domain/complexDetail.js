import { hasAreaRange } from './budget';
import { summarizePrices, summarizePricesBySize } from './complexPrices';
import { computeRatio } from './statistics';
import { createTransactionPredicate, getSizeM2, getSizeRange } from './transactionFilter';

export const MIN_RELIABLE_TRANSACTION_COUNT = 3;
export const JEONSE_RATIO_CAUTION_THRESHOLD = 0.8;

const ALL_AREAS = { minAreaM2: null, maxAreaM2: null };

/** Keeps the transactions of `refMonth` (YYYY-MM) and the 11 calendar months before it. */
function filterRecentTransactions(transactions, refMonth) {
  const [year, month] = refMonth.split('-');
  const lastExcludedMonth = `${Number(year) - 1}-${month}`;
  return transactions.filter(({ contractDate }) => {
    const contractMonth = contractDate.slice(0, 7);
    return contractMonth > lastExcludedMonth && contractMonth <= refMonth;
  });
}

const filterByDealType = (transactions, dealType) =>
  transactions.filter((transaction) => transaction.dealType === dealType);

/** The budget's area range if it has one, then all areas, then each size with a transaction. */
function listAreaOptions(transactions, budget) {
  const { minAreaM2, maxAreaM2 } = budget;
  return [
    ...(hasAreaRange(budget) ? [{ key: 'budget', areaRange: { minAreaM2, maxAreaM2 } }] : []),
    { key: 'all', areaRange: ALL_AREAS },
    ...summarizePricesBySize(transactions).map(({ sizeM2, transactionCount }) => ({
      key: sizeM2,
      areaRange: getSizeRange(sizeM2),
      transactionCount,
    })),
  ];
}

const countSizes = (transactions) =>
  new Set(transactions.map(({ areaM2 }) => getSizeM2(areaM2))).size;

/** Jeonse median ÷ purchase median. Null unless both have enough contracts, all of one size. */
function computeJeonseRatio(transactions) {
  const sizeCount = countSizes(transactions);
  const purchase = summarizePrices(filterByDealType(transactions, 'purchase'));
  const jeonse = summarizePrices(filterByDealType(transactions, 'jeonse'));
  const hasEnoughContracts =
    Math.min(purchase.transactionCount, jeonse.transactionCount) >= MIN_RELIABLE_TRANSACTION_COUNT;
  const isComparable = hasEnoughContracts && sizeCount === 1;

  return {
    ratio: isComparable ? computeRatio(jeonse.medianPriceManwon, purchase.medianPriceManwon) : null,
    needsSize: hasEnoughContracts && sizeCount > 1,
    purchase,
    jeonse,
  };
}

/**
 * Derives Complex Detail's figures for one deal type and one area option.
 *
 * @param {import('./types').Transaction[]} transactions
 * @param {object} options
 * @param {'budget' | 'all' | number | null} options.areaKey An unknown key selects the first option.
 */
export function summarizeComplexDetail(transactions, { refMonth, budget, dealType, areaKey }) {
  const pricedTransactions = transactions
    .filter((transaction) => !transaction.cancelled)
    .filter(createTransactionPredicate({ ...budget, ...ALL_AREAS }));
  const recentTransactions = filterRecentTransactions(pricedTransactions, refMonth);
  const recentOfDealType = filterByDealType(recentTransactions, dealType);

  const areaOptions = recentOfDealType.length > 0 ? listAreaOptions(recentOfDealType, budget) : [];
  const selectedOption = areaOptions.find((option) => option.key === areaKey) ?? areaOptions[0];
  const areaRange = selectedOption?.areaRange ?? ALL_AREAS;
  const isInAreaRange = createTransactionPredicate(areaRange);
  const medianTransactions = recentOfDealType.filter(isInAreaRange);

  return {
    areaOptions,
    selectedAreaKey: selectedOption?.key ?? null,
    areaRange,
    price: summarizePrices(medianTransactions),
    commonAreaM2: countSizes(medianTransactions) === 1 ? medianTransactions[0].areaM2 : null,
    jeonseRatio: computeJeonseRatio(recentTransactions.filter(isInAreaRange)),
    chartTransactions: filterByDealType(pricedTransactions, dealType).filter(isInAreaRange),
    tableTransactions: transactions.filter(isInAreaRange),
  };
}
