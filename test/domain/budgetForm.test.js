import merge from 'lodash/merge';

import { DEFAULT_BUDGET } from '../../src/domain/budget';
import {
  budgetFormSchema,
  parseIntegerInput,
  toBudget,
  toFormValues,
} from '../../src/domain/budgetForm';
import { formatInteger } from '../../src/i18n/format';
import { createBudget } from '../support/records';

const createValues = ({ price, ...fields }) => ({
  ...merge(toFormValues(DEFAULT_BUDGET, formatInteger), { prices: { purchase: price } }),
  ...fields,
});

test.each([
  ['30,000', 30_000],
  [' 30 000 ', 30_000],
  ['３０，０００', 30_000],
  ['', null],
  ['3억', NaN],
  ['1e3', NaN],
])('parses %p as %p', (text, expected) => {
  expect(parseIntegerInput(text)).toBe(expected);
});

test.each([
  [{ price: { min: '50000', max: '30000' } }, '최소 금액이 최대 금액보다 클 수 없습니다'],
  [{ price: { max: '10000000' } }, '999억 9,999만원까지 입력할 수 있습니다'],
  [{ price: { min: '5', max: '1.5' } }, '금액은 만원 단위 숫자로 입력해 주세요'],
  [{ price: { min: '-1' } }, '금액은 0 이상으로 입력해 주세요'],
  [{ area: { min: '85', max: '59' } }, '최소 면적이 최대 면적보다 클 수 없습니다'],
  [{ area: { min: '', max: '84.9' } }, '면적은 소수점 없이 숫자로 입력해 주세요'],
  [{ types: [] }, '주택 유형을 하나 이상 선택해 주세요'],
])('%j has the one error %s', async (fields, expectedMessage) => {
  const validation = budgetFormSchema.validate(createValues(fields), { abortEarly: false });

  await expect(validation).rejects.toMatchObject({ errors: [expectedMessage] });
});

test.each([
  { min: '', max: '' },
  { min: '50000', max: '' },
  { min: '9999999', max: '9,999,999' },
])('the price range %j is valid', (price) => {
  expect(budgetFormSchema.isValidSync(createValues({ price }))).toBe(true);
});

test.each([
  DEFAULT_BUDGET,
  createBudget({ minPriceManwon: 1000, maxPriceManwon: 30_000, maxAreaM2: 84 }),
])('a budget is unchanged by a round trip through the form (%#)', (budget) => {
  expect(toBudget(toFormValues(budget, formatInteger), DEFAULT_BUDGET)).toEqual(budget);
});

test('an invalid range of the hidden deal type keeps its saved value', () => {
  const savedBudget = createBudget({ maxPriceManwon: 70_000 });
  const values = createValues({ dealType: 'jeonse', price: { max: 'abc' } });

  expect(toBudget(values, savedBudget).priceRanges.purchase.maxPriceManwon).toBe(70_000);
});
