import * as fc from 'fast-check';

import { computeMean, computeMedian } from '../../src/domain/statistics';

test.each([
  [[], null],
  [[null, undefined, NaN], null],
  [[100, 9, 20], 20],
  [[1, 2], 1.5],
  [[null, 10, null, 20], 15],
])('the median of %j is %p', (values, expected) => {
  expect(computeMedian(values)).toBe(expected);
});

test('at most half of the values lie on each side of the median', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(), { minLength: 1 }), (values) => {
      const median = computeMedian(values);
      const halfCount = values.length / 2;

      expect(values.filter((value) => value < median).length).toBeLessThanOrEqual(halfCount);
      expect(values.filter((value) => value > median).length).toBeLessThanOrEqual(halfCount);
    }),
  );
});

test.each([
  [[100, null, 300], 200],
  [[null], null],
])('the mean of %j is %p', (values, expected) => {
  expect(computeMean(values)).toBe(expected);
});
