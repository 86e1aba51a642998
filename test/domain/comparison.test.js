import {
  comparisonFormSchema,
  computeAverageSubwayDistanceM,
  findBestValue,
} from '../../src/domain/comparison';

test('the average station distance includes those beyond 5 km and skips unknown ones', () => {
  const matches = [{ distanceM: 1000 }, { distanceM: 7000 }, null].map((nearestSubway) => ({
    complex: { nearestSubway },
  }));

  expect(computeAverageSubwayDistanceM(matches)).toBe(4000);
});

test.each([
  [[3, null, 5], 'lowest', 3],
  [[3, null, 5], 'highest', 5],
  [[3, 3], 'lowest', null],
  [[3, null], 'lowest', null],
])('the best of %j, preferring the %s, is %p', (values, preference, expected) => {
  expect(findBestValue(values, preference)).toBe(expected);
});

test.each([
  ['  ', false],
  ['가'.repeat(30), true],
  ['가'.repeat(31), false],
  ['🏠'.repeat(30), true],
])('the validity of the set name %p is %p', (name, expected) => {
  expect(comparisonFormSchema.isValidSync({ name })).toBe(expected);
});
