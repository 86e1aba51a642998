import { expect, test } from '../support/fixtures';
import { API_REQUESTS, failRequests, suspendRequests } from '../support/network';

test('ranking and budget', async ({ app, page, captureScreen }) => {
  await app.startAtHome('역삼동');
  await app.openBudgetSheet();
  await app.selectOption('전세');
  await app.selectOption('3억');
  await expect(app.getControl('button', /^적용 · 단지/)).toBeVisible();
  await captureScreen('budget');
  await app.fillField('최소 금액', '50000');
  await captureScreen('budget-invalid');
  await app.fillField('최소 금액', '');
  await app.pressButton(/^상세 조건/);
  await captureScreen('budget-advanced');
  await app.applyBudget();
  await page.getByRole('checkbox').first().click();
  await captureScreen('home');
  for (const index of [1, 2, 3]) await page.getByRole('checkbox').nth(index).click();
  await captureScreen('home-compare-limit');
  await app.selectOption('60대+');
  await captureScreen('home-sixties');
});

test('ranking within a budget', async ({ app, captureScreen }) => {
  await app.startAtHome('검단구');
  await captureScreen('home-district-group');
  await app.toggleSwitch('예산 맞는 곳만');
  await app.getText(/^비율은/).scrollIntoViewIfNeeded();
  await captureScreen('home-footer');
  await app.openBudgetSheet();
  await app.fillField('최대 금액', '100');
  await app.applyBudget();
  await expect(app.getText('조건에 맞는 단지가 없습니다')).toBeVisible();
  await captureScreen('home-no-match');
});

test('two workplaces', async ({ app, captureScreen }) => {
  await app.startAtHome('여의도동', '역삼동');
  await app.selectOption('둘 다 가까운 동네');
  await app.waitUntilLoaded();
  await captureScreen('home-two-workplaces');
  await app.openFirstNeighbourhood();
  await expect(app.getByTestId('complex-card').first()).toBeVisible();
  await captureScreen('neighbourhood-two-workplaces');
  await app.getByTestId('complex-card').first().click();
  await expect(app.getByTestId('complex-median')).toBeVisible();
  await captureScreen('complex-two-workplaces');
  await app.launch();
  await app.openTab('비교');
  for (const name of ['흑석동', '봉천동']) await app.addToComparison(name);
  await app.waitUntilLoaded();
  await captureScreen('compare-two-workplaces');
});

test('loading and offline', async ({ app, page, captureScreen }) => {
  const failPendingRequests = await suspendRequests(page, /-complexes/);
  await app.launch();
  await app.pressButton('확인');
  await app.searchWorkplace('판교역');
  await app.pressButton('저장');
  await expect(app.getByTestId('neighbourhood-card').first()).toBeVisible();
  await captureScreen('home-prices-loading');
  await app.openFirstNeighbourhood();
  await captureScreen('neighbourhood-loading');
  failPendingRequests();
  await captureScreen('neighbourhood-unavailable');
  await failRequests(page, API_REQUESTS);
  await page.reload();
  await expect(app.getText(/^연결할 수 없어/)).toBeVisible();
  await captureScreen('home-offline');
});
