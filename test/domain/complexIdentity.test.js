import { resolveComplex } from '../../src/domain/complexIdentity';

test.each([
  ['its id', '1__villa_7_aa', ['1__villa_7_bb', '1__villa_7_aa'], '1__villa_7_aa'],
  ['a new name', '1__villa_7_aa', ['1__villa_7_bb', '1__villa_70_aa'], '1__villa_7_bb'],
  ['a new dong code', '1__villa_7_aa', ['2__villa_7_bb', '2__villa_7_aa'], '2__villa_7_aa'],
])('resolves by %s', (title, storedId, currentIds, expectedId) => {
  expect(
    resolveComplex(
      storedId,
      currentIds.map((id) => ({ id })),
    ),
  ).toEqual({ id: expectedId });
});

test.each([
  ['one of two other names on the parcel', '1__villa_7_aa', ['1__villa_7_bb', '1__villa_7_cc']],
  ['another type', '1__villa_7_aa', ['1__apartment_7_aa']],
  ['another 리', '1_매화리_villa_7_aa', ['1_용두리_villa_7_aa']],
  ['another name without a parcel number', '1__villa__aa', ['1__villa__bb']],
])('does not resolve to %s', (title, storedId, currentIds) => {
  expect(
    resolveComplex(
      storedId,
      currentIds.map((id) => ({ id })),
    ),
  ).toBeNull();
});
