import { computeDistanceM, getDisplayedStop } from '../../src/domain/distance';

test.each([
  [{ lat: 37.509, lng: 127 }, 1001],
  [{ lat: 37.5, lng: 128 }, 88_216],
  [{ lat: null, lng: null }, null],
])('the distance from 37.5, 127 to %j is %p m', (point, expected) => {
  expect(computeDistanceM({ lat: 37.5, lng: 127 }, point)).toBe(expected);
});

test.each([
  [{ distanceM: 5000 }, { distanceM: 5000 }],
  [{ distanceM: 5001 }, null],
  [null, null],
])('the displayed stop for %j is %j', (nearestStop, expected) => {
  expect(getDisplayedStop(nearestStop)).toEqual(expected);
});
