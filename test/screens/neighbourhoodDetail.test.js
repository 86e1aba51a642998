import { screen } from '@testing-library/react-native';

import {
  expectRows,
  launchAtHome,
  navigateByText,
  openTab,
  pressLabel,
  typeText,
} from '../support/app';
import { createBudget } from '../support/records';

async function openGwanak(budgetFields) {
  await launchAtHome({ budget: createBudget(budgetFields) });
  await navigateByText('관악구');
}

test('the bars have a text summary, with a dash for a band without data', async () => {
  await openGwanak();

  expect(screen.getByLabelText(/20대 12\.8%.*60대\+ —, 남성 12\.8%/)).toBeVisible();
});

test('a row has the median, the latest price, the line and the three distances', async () => {
  await openGwanak({ types: ['apartment'], maxPriceManwon: 50_000 });
  await screen.findByLabelText('2호선');

  expectRows('complex-card', [
    /^푸른언덕아파트4억 7,500만12개월 중위가 · 4건최근 4억 9,000만 · 84㎡ · 2026\.12\.062서울대입구 250 m.80 m.8\.1 km$/,
  ]);
});

test.each([
  ['가격순', ['다온빌', '푸른언덕', '한빛타워']],
  ['직장 가까운 순', ['한빛타워', '푸른언덕', '다온빌']],
  ['역 가까운 순', ['푸른언덕', '한빛타워', '다온빌']],
])('sorts by %s', async (sortLabel, expectedNames) => {
  await openGwanak();

  await navigateByText(sortLabel);

  expectRows('complex-card', expectedNames);
});

test('filters the list by complex name', async () => {
  await openGwanak();
  await pressLabel('단지 검색');

  await typeText('단지 이름으로 찾기', '한비');

  expectRows('complex-card', ['한빛타워']);
});

test('the compare toggle adds the selected dong', async () => {
  await openGwanak();
  await navigateByText('봉천동 2');

  await pressLabel('봉천동 비교');
  await pressLabel('뒤로');
  await openTab('비교');

  expectRows('comparison-column', ['봉천동']);
});

test('an empty list raises the maximum to the cheapest complex in one press', async () => {
  await openGwanak({ maxPriceManwon: 10_000 });

  await navigateByText('2억 1,000만까지 올려 1곳 보기');

  expectRows('complex-card', ['다온빌']);
});

test('a complex that fits by one size shows that size and its price', async () => {
  await openGwanak({ minPriceManwon: 44_000, maxPriceManwon: 46_000, matchesAnySize: true });

  expectRows('complex-card', [/^한빛타워아파트4억 5,000만39㎡/]);
});
