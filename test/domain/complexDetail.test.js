import times from 'lodash/times';

import { createTransaction } from '../../dev/fixtureRows';
import { summarizeComplexDetail } from '../../src/domain/complexDetail';
import { createBudget } from '../support/records';

const summarize = (transactions, options) =>
  summarizeComplexDetail(transactions.map(createTransaction), {
    refMonth: '2026-06',
    budget: createBudget(),
    dealType: 'purchase',
    areaKey: null,
    ...options,
  });

test.each([
  ['2025-06-30', 0],
  ['2025-07-01', 1],
  ['2026-06-30', 1],
  ['2026-07-01', 0],
])('a contract of %s counts %i times in the 12 months to 2026-06', (contractDate, expected) => {
  expect(summarize([{ contractDate }]).price.transactionCount).toBe(expected);
});

test('a cancelled transaction is in the table only', () => {
  expect(summarize([{ contractDate: '2026-06-01', cancelled: true }])).toMatchObject({
    price: { medianPriceManwon: null },
    areaOptions: [],
    chartTransactions: [],
    tableTransactions: [{ cancelled: true }],
  });
});

test('an active area range is the first option, before all areas and the sizes', () => {
  const transactions = [84.97, 84.1, 114, 59.9].map((areaM2) => ({
    areaM2,
    contractDate: '2026-06-01',
  }));

  const { areaOptions } = summarize(transactions, { budget: createBudget({ maxAreaM2: 84 }) });

  expect(areaOptions.map((option) => option.key)).toEqual(['budget', 'all', 59, 84, 114]);
});

describe('the jeonse ratio', () => {
  const createContracts = (count, fields) =>
    times(count, () => ({ contractDate: '2026-06-01', ...fields }));
  const createPurchases = (count, areaM2 = 84.9) =>
    createContracts(count, { areaM2, priceManwon: 50_000 });
  const createLeases = (count) =>
    createContracts(count, { dealType: 'jeonse', priceManwon: 40_000 });

  test.each([
    [3, 3, 0.8],
    [2, 3, null],
    [3, 2, null],
  ])('of %i purchases and %i leases is %p', (purchaseCount, leaseCount, expected) => {
    const transactions = [...createPurchases(purchaseCount), ...createLeases(leaseCount)];

    expect(summarize(transactions).jeonseRatio.ratio).toBe(expected);
  });

  test.each([
    ['all', null],
    [84, 0.8],
  ])('of a complex with two sizes, for area option %p, is %p', (areaKey, expected) => {
    const transactions = [...createPurchases(3), ...createPurchases(3, 59), ...createLeases(3)];

    expect(summarize(transactions, { areaKey }).jeonseRatio.ratio).toBe(expected);
  });
});
