import mapValues from 'lodash/mapValues';
import * as yup from 'yup';

import { BUILDING_TYPES, MAX_PRICE_MANWON, MIN_PRICE_MANWON } from './budget';

const MAX_AREA_M2 = 9999;

/** Accepts commas, spaces and full-width digits. Returns null if blank and NaN if no integer. */
export function parseIntegerInput(text = '') {
  const digits = text.normalize('NFKC').replace(/[\s,]/g, '');
  if (digits === '') return null;
  return /^-?\d+$/.test(digits) ? Number(digits) : NaN;
}

function createRangeSchema(upperLimit, messages) {
  const boundSchema = yup
    .string()
    .test('integer', messages.notInteger, (text) => !Number.isNaN(parseIntegerInput(text)))
    .test('not-negative', messages.negative, (text) => !(parseIntegerInput(text) < 0))
    .test('upper-limit', messages.aboveLimit, (text) => !(parseIntegerInput(text) > upperLimit));

  return yup.object({
    min: boundSchema.test('ordered', messages.reversed, (minText, { parent }) => {
      const max = parseIntegerInput(parent.max);
      const areBoundsValid = [minText, parent.max].every((text) => boundSchema.isValidSync(text));
      return !areBoundsValid || max === null || parseIntegerInput(minText) <= max;
    }),
    max: boundSchema,
  });
}

const priceRangeSchema = createRangeSchema(MAX_PRICE_MANWON, {
  notInteger: '금액은 만원 단위 숫자로 입력해 주세요',
  negative: '금액은 0 이상으로 입력해 주세요',
  aboveLimit: '999억 9,999만원까지 입력할 수 있습니다',
  reversed: '최소 금액이 최대 금액보다 클 수 없습니다',
});

const areaRangeSchema = createRangeSchema(MAX_AREA_M2, {
  notInteger: '면적은 소수점 없이 숫자로 입력해 주세요',
  negative: '면적은 0 이상으로 입력해 주세요',
  aboveLimit: '9,999㎡까지 입력할 수 있습니다',
  reversed: '최소 면적이 최대 면적보다 클 수 없습니다',
});

/** Validates the visible fields, which include the selected deal type's price range only. */
export const budgetFormSchema = yup.lazy(({ dealType }) =>
  yup.object({
    prices: yup.object({ [dealType]: priceRangeSchema }),
    area: areaRangeSchema,
    types: yup.array().min(1, '주택 유형을 하나 이상 선택해 주세요'),
  }),
);

/** Converts a budget to form values, in which a bound is text and blank when unbounded. */
export function toFormValues({ priceRanges, minAreaM2, maxAreaM2, ...choices }, formatInteger) {
  const toText = (bound, unboundedValue) => (bound === unboundedValue ? '' : formatInteger(bound));
  return {
    ...choices,
    prices: mapValues(priceRanges, ({ minPriceManwon, maxPriceManwon }) => ({
      min: toText(minPriceManwon, MIN_PRICE_MANWON),
      max: toText(maxPriceManwon, MAX_PRICE_MANWON),
    })),
    area: { min: toText(minAreaM2, null), max: toText(maxAreaM2, null) },
  };
}

/** Converts valid form values. A hidden price range that is invalid keeps its saved value. */
export function toBudget({ prices, area, types, ...choices }, savedBudget) {
  return {
    ...choices,
    types: BUILDING_TYPES.filter((type) => types.includes(type)),
    priceRanges: mapValues(prices, (range, dealType) =>
      priceRangeSchema.isValidSync(range)
        ? {
            minPriceManwon: parseIntegerInput(range.min) ?? MIN_PRICE_MANWON,
            maxPriceManwon: parseIntegerInput(range.max) ?? MAX_PRICE_MANWON,
          }
        : savedBudget.priceRanges[dealType],
    ),
    minAreaM2: parseIntegerInput(area.min),
    maxAreaM2: parseIntegerInput(area.max),
  };
}
