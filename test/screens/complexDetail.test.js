import { screen } from '@testing-library/react-native';

import {
  expectRows,
  launchAtHome,
  navigateByText,
  openTab,
  pressLabel,
  pressText,
  restartApp,
} from '../support/app';
import { createBudget, createFavourite, createProfile } from '../support/records';

async function openComplex(records) {
  const services = await launchAtHome(records);
  await navigateByText('관악구', '푸른언덕');
  return services;
}

test.each([
  ['no filter', {}, /4건4억 7,500만/],
  ['an area range', { minAreaM2: 80, maxAreaM2: 84 }, /80~84㎡ · 3건4억 8,000만/],
  ['jeonse', { dealType: 'jeonse' }, /4건4억전용/],
  ['new contracts only', { dealType: 'jeonse', excludesRenewals: true }, /3건4억 1,000만/],
  ['one size in budget', { maxPriceManwon: 40_000, matchesAnySize: true }, /1건3억 5,000만/],
])('opens with the median of the pressed row for %s', async (title, budgetFields, expected) => {
  await openComplex({ budget: createBudget(budgetFields) });

  expect(screen.getByTestId('complex-median')).toHaveTextContent(expected);
});

test('cautions when the median has fewer than three transactions', async () => {
  await openComplex();

  await pressText('59㎡ 1건');

  expect(screen.getByText(/거래가 3건 미만/)).toBeVisible();
});

test('shows the distance to both workplaces', async () => {
  await openComplex({ secondWorkplace: createProfile('여의도동') });

  expect(screen.getByLabelText('역삼동까지 직선 8.1 km')).toBeVisible();
  expect(screen.getByLabelText('여의도동까지 직선 5.4 km')).toBeVisible();
});

test('advises checks from a jeonse ratio of 80%', async () => {
  await openComplex();

  await pressText('84㎡ 3건');

  expect(screen.getByTestId('jeonse-ratio')).toHaveTextContent(/83%.*등기부등본과 전세보증보험/);
});

test('shares the complex as text', async () => {
  const { shareText } = await openComplex();

  await pressLabel('단지 공유');

  expect(shareText.mock.lastCall[0].split('\n')).toEqual([
    '푸른언덕',
    '서울 관악구 봉천동 · 아파트 · 1998년 · 412세대',
    '매매 12개월 중위가 · 4건: 4억 7,500만',
    '직선거리: 서울대입구역 250 m, 예시정류장 80 m, 직장까지 8.1 km',
    '',
    '출근동네 · 예시 데이터입니다. 실제 통계나 거래가 아닙니다.',
  ]);
});

describe('the table', () => {
  test('labels every transaction', async () => {
    await openComplex();

    expectRows('transaction-row', [
      ...['매매해제', '매매직거래', '매매84.97㎡ · 7층', '매매', '매매'],
      ...['전세', '전세', '전세', '전세갱신'],
    ]);
  });

  test('strikes through a cancelled price', async () => {
    await openComplex();

    expect(screen.getByText('9억 9,000만')).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  test('can be limited to the selected deal type', async () => {
    await openComplex({ budget: createBudget({ dealType: 'jeonse' }) });

    await pressText('전세만 보기');

    expectRows('transaction-row', ['전세', '전세', '전세', '전세']);
  });
});

describe('the star', () => {
  test('adds a favourite, which is listed with its current price', async () => {
    const services = await openComplex();

    await pressLabel('관심 단지');
    await restartApp(services);
    await openTab('더보기');
    await navigateByText('관심 단지');

    expect(screen.getByText('푸른언덕')).toBeVisible();
    expect(screen.getByText('4억 7,500만')).toBeVisible();
  });

  test.each([
    ['취소', true],
    ['삭제', false],
  ])('asks before it deletes; after %s, checked is %s', async (answer, expectedChecked) => {
    await openComplex({ favourites: [createFavourite('푸른언덕')] });

    await pressLabel('관심 단지');
    await pressText(answer);

    expect(
      screen.getByRole('checkbox', { name: '관심 단지', checked: expectedChecked }),
    ).toBeVisible();
  });
});
