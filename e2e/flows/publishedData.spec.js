// The expected values are those of the source files that were published in January 2027.
import { HAS_REAL_DATA } from '../support/environment';
import { expect, test } from '../support/fixtures';

test.skip(!HAS_REAL_DATA, 'SOURCE_DATA_DIRECTORY is not set');

test.beforeEach(async ({ app }) => {
  await app.startAtHome('강남구');
});

async function expectRow(app, rank, ...expectedTexts) {
  const row = app.getByTestId('neighbourhood-card').nth(rank - 1);
  for (const text of expectedTexts) await expect(row).toContainText(text);
}

test('Home has the ranks, counts and purchase medians', async ({ app }) => {
  await expectRow(app, 1, '강남구', '8.4%56,440명', '4,398건13억 1,000만');
  await expectRow(app, 2, '송파구', '37,215명');
  await expectRow(app, 3, '관악구', '30,567명', '4,597건4억 6,650만');
  await expectRow(app, 10, '중랑구', '15,403명');
});

test('Home has the jeonse medians', async ({ app }) => {
  await app.openBudgetSheet();
  await app.selectOption('전세');
  await app.applyBudget();

  await expectRow(app, 1, '12,839건7억');
  await expectRow(app, 3, '4,184건3억 7,300만');
});

test('Home has the ranks of women in their 30s', async ({ app }) => {
  await app.selectOption('30대');
  await app.selectOption('여성');

  await expectRow(app, 1, '강남구', '8,854명');
  await expectRow(app, 2, '송파구', '7,754명');
  await expectRow(app, 3, '관악구', '5,669명');
  await expectRow(app, 4, '광진구', '4,137명');
});

test('봉천동 has its jeonse median of villas and officetels', async ({ app }) => {
  await app.openBudgetSheet();
  await app.getControl('checkbox', '아파트').click();
  await app.applyBudget();

  await app.openTab('비교');
  await app.addToComparison('봉천동');

  await expect(app.getByTestId('comparison-row').nth(2)).toHaveText('전세 중위가2억 1,000만777건');
});

test.describe('the apartments of 상계동', () => {
  test.beforeEach(async ({ app }) => {
    await app.openNeighbourhood('상계동');
    await app.openBudgetSheet();
    await app.getControl('checkbox', '빌라').click();
    await app.getControl('checkbox', '오피스텔').click();
  });

  test('are 90', async ({ app }) => {
    await expect(app.getText('적용 · 단지 90곳')).toBeVisible();
  });

  test('are 24 within 5억', async ({ app }) => {
    await app.selectOption('5억');
    await app.applyBudget();

    await expect(app.getText('예산 내 단지 24곳')).toBeVisible();
  });

  test('have their median for 59 to 84 m²', async ({ app }) => {
    await app.fillField('최소 면적', '59');
    await app.fillField('최대 면적', '84');
    await app.applyBudget();
    await app.pressButton('뒤로');

    await expect(app.getByTestId('comparison-row').nth(1)).toHaveText(
      '매매 중위가6억 5,000만1,299건',
    );
  });
});

test('은마 has its facts, distances, medians and transactions', async ({ app }) => {
  await app.openNeighbourhood('대치동');
  await app.openComplex('은마');

  await expect(app.getText('서울 강남구 대치동 · 아파트 · 1979년 · 4,424세대')).toBeVisible();
  await expect(app.page.getByLabel('대치역 직선 370 m')).toBeVisible();
  await expect(app.page.getByLabel('은마아파트 직선 240 m')).toBeVisible();
  await expect(app.getText('거래 내역 407건')).toBeVisible();
  await expect(app.getByTestId('complex-median')).toContainText('87건33억 3,000만');
  await app.selectOption('전세');
  await expect(app.getByTestId('complex-median')).toContainText('267건7억 350만');
});
