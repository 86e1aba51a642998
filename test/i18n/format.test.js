import * as fc from 'fast-check';
import omit from 'lodash/omit';
import sum from 'lodash/sum';

import * as format from '../../src/i18n/format';

const NUMBER_FORMATTERS = omit(format, [
  'formatDate',
  'formatShortDate',
  'formatMonthAndDay',
  'joinParts',
]);

test.each([
  ['formatPrice', 9500, '9,500만'],
  ['formatPrice', 20_000, '2억'],
  ['formatPrice', 83_250, '8억 3,250만'],
  ['formatPrice', 19_999.5, '2억'],
  ['formatCompactPrice', 85_000, '8.5억'],
  ['formatDistance', 994, '990 m'],
  ['formatDistance', 995, '1.0 km'],
  ['formatDistance', 1150, '1.2 km'],
  ['formatShare', 0.04599, '4.5%'],
  ['formatShare', 0.57, '57.0%'],
  ['formatShare', 0.0009, '0.1% 미만'],
  ['formatArea', 84.97, '84.97㎡'],
  ['formatArea', 84.998, '84.99㎡'],
  ['formatPyeong', 84.97, '전용 25.7평'],
  ['formatFloor', -1, '지하 1층'],
  ['formatComplexCount', 0, '0곳'],
  ['formatWorkerDensity', 0.3, '1명 미만'],
])('%s(%p) is %s', (formatterName, value, expected) => {
  expect(NUMBER_FORMATTERS[formatterName](value)).toBe(expected);
});

test.each(Object.entries(NUMBER_FORMATTERS))(
  '%s gives a dash for any non-number',
  (name, formatValue) => {
    const anyNonNumber = fc.oneof(
      fc.constantFrom(null, undefined, NaN, Infinity, '', '0'),
      fc.anything().filter((value) => typeof value !== 'number'),
    );

    fc.assert(
      fc.property(anyNonNumber, (value) => {
        expect(formatValue(value)).toBe('—');
      }),
    );
  },
);

test('any price can be read back from its text', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9_999_999 }), (priceManwon) => {
      const text = format.formatPrice(priceManwon).replace(/,/g, '');
      const [, eok = 0, manwon = 0] = text.match(/^(?:(\d+)억)? ?(?:(\d{1,4})만)?$/);

      expect(Number(eok) * 10_000 + Number(manwon)).toBe(priceManwon);
    }),
  );
});

test('displayed shares never add up to more than 100%', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 100, max: 5000 }), { minLength: 1 }), (counts) => {
      const percentages = counts.map((count) =>
        parseFloat(format.formatShare(count / sum(counts))),
      );

      expect(Math.round(sum(percentages) * 10)).toBeLessThanOrEqual(1000);
    }),
  );
});
