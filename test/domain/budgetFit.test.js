import * as fc from 'fast-check';

import { createComplex, createTransaction } from '../../dev/fixtureRows';
import { BUILDING_TYPES, getPriceRange, replaceMaxPrice } from '../../src/domain/budget';
import { filterComplexesByBudget, findSmallestBudgetRaise } from '../../src/domain/budgetFit';
import { findLatestTransaction } from '../../src/domain/complexPrices';
import { summarizeNeighbourhood } from '../../src/domain/neighbourhoods';
import { computeMedian } from '../../src/domain/statistics';
import { createBudget, getRegion } from '../support/records';

const createComplexWith = (...transactions) =>
  createComplex({ transactions: transactions.map(createTransaction) });

const countMatches = (complex, budgetFields) =>
  filterComplexesByBudget([complex], createBudget(budgetFields)).length;

test.each([
  [84.99, { maxAreaM2: 84 }, 1],
  [85, { maxAreaM2: 84 }, 0],
  [59, { minAreaM2: 59 }, 1],
  [58.99, { minAreaM2: 59 }, 0],
])('an area of %p with %j gives %i matches', (areaM2, budgetFields, expected) => {
  expect(countMatches(createComplexWith({ areaM2 }), budgetFields)).toBe(expected);
});

test('the median is compared unrounded', () => {
  const complex = createComplexWith({ priceManwon: 50_000 }, { priceManwon: 50_001 });

  expect(countMatches(complex, { minPriceManwon: 50_001 })).toBe(0);
});

test.each([
  [{ distanceM: 500 }, 1],
  [{ distanceM: 501 }, 0],
  [null, 0],
])('within 500 m of a station, nearestSubway %j gives %i matches', (nearestSubway, expected) => {
  expect(countMatches(createComplex({ nearestSubway }), { maxSubwayDistanceM: 500 })).toBe(
    expected,
  );
});

describe('with matchesAnySize', () => {
  const complex = createComplexWith(
    ...[90_000, 91_000, 92_000].map((priceManwon) => ({ areaM2: 84.9, priceManwon })),
    { areaM2: 59.9, priceManwon: 50_000 },
    { areaM2: 39.9, priceManwon: 30_000 },
  );
  const budget = createBudget({ maxPriceManwon: 60_000, matchesAnySize: true });

  test('a complex fits by its largest size in budget', () => {
    expect(filterComplexesByBudget([complex], budget)).toEqual([
      { complex, sizeM2: 59, medianPriceManwon: 50_000, transactionCount: 1 },
    ]);
  });

  test('the latest transaction is one of that size', () => {
    const [match] = filterComplexesByBudget([complex], budget);

    expect(findLatestTransaction(match, budget).areaM2).toBe(59.9);
  });
});

describe('for any complexes and budget', () => {
  const anyPrice = fc.integer({ min: 1, max: 30 });
  const anyAreaBound = fc.option(fc.integer({ min: 58, max: 61 }), { freq: 2 });
  const anyTransaction = fc.record({
    priceManwon: anyPrice,
    areaM2: fc.constantFrom(58.5, 59, 59.99, 60, 61.01),
    isRenewal: fc.boolean(),
  });
  const anyComplexes = fc.array(
    fc
      .record({ type: fc.constantFrom(...BUILDING_TYPES), transactions: fc.array(anyTransaction) })
      .map(createComplex),
  );
  const anyBudget = fc
    .record({
      minPriceManwon: fc.nat(10),
      maxPriceManwon: fc.integer({ min: 10, max: 30 }),
      types: fc.subarray(BUILDING_TYPES, { minLength: 1 }),
      minAreaM2: anyAreaBound,
      maxAreaM2: anyAreaBound,
      excludesRenewals: fc.boolean(),
    })
    .map(createBudget);

  const assertProperty = (check) =>
    fc.assert(fc.property(anyComplexes, anyBudget, check), { numRuns: 300 });

  const listMatchingPrices = ({ type, transactions }, budget) =>
    transactions
      .filter(() => budget.types.includes(type))
      .filter(({ areaM2 }) => budget.minAreaM2 === null || Math.floor(areaM2) >= budget.minAreaM2)
      .filter(({ areaM2 }) => budget.maxAreaM2 === null || Math.floor(areaM2) <= budget.maxAreaM2)
      .filter(({ isRenewal }) => !budget.excludesRenewals || !isRenewal)
      .map(({ priceManwon }) => priceManwon);

  test('exactly the complexes whose median is within the price range fit', () => {
    assertProperty((complexes, budget) => {
      const { minPriceManwon, maxPriceManwon } = getPriceRange(budget);
      const expected = complexes.filter((complex) => {
        const median = computeMedian(listMatchingPrices(complex, budget));
        return median !== null && median >= minPriceManwon && median <= maxPriceManwon;
      });

      const matches = filterComplexesByBudget(complexes, budget);

      expect(matches.map((match) => match.complex)).toEqual(expected);
    });
  });

  test("a neighbourhood's median pools its transactions and ignores the price range", () => {
    assertProperty((complexes, budget) => {
      const prices = complexes.flatMap((complex) => listMatchingPrices(complex, budget));

      expect(summarizeNeighbourhood(getRegion('관악구'), complexes, budget)).toMatchObject({
        medianPriceManwon: computeMedian(prices),
        transactionCount: prices.length,
      });
    });
  });

  test('the smallest raise is the lowest maximum that adds a match', () => {
    assertProperty((complexes, baseBudget) => {
      const budget = { ...baseBudget, matchesAnySize: complexes.length % 2 === 0 };
      const countAt = (price) =>
        filterComplexesByBudget(complexes, replaceMaxPrice(budget, price)).length;
      const raise = findSmallestBudgetRaise([complexes], budget);
      fc.pre(raise !== null && filterComplexesByBudget(complexes, budget).length === 0);

      expect(countAt(raise.maxPriceManwon - 1)).toBe(0);
      expect(raise.matchCount).toBeGreaterThan(0);
    });
  });
});
