import { HAS_REAL_DATA } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { suspendRequests } from '../support/network';

test('neighbourhood', async ({ app, captureScreen }) => {
  await app.startAtHome('역삼동');
  await app.openNeighbourhood('봉천동');
  await app.selectOption('역 가까운 순');
  await captureScreen('neighbourhood');
  await app.pressButton('단지 검색');
  await app.fillField('단지 이름으로 찾기', 'ㅍ');
  await captureScreen('neighbourhood-search');
  await app.fillField('단지 이름으로 찾기', '없는 이름');
  await captureScreen('neighbourhood-search-empty');
  await app.pressButton('검색 닫기');
  await app.openBudgetSheet();
  await app.fillField('최대 금액', '100');
  await app.applyBudget();
  await expect(app.getText('조건에 맞는 단지가 없습니다')).toBeVisible();
  await captureScreen('neighbourhood-no-match');
});

test('complex and favourites', async ({ app, captureScreen }) => {
  await app.startAtHome('역삼동');
  await app.openNeighbourhood('상계동');
  await app.getByTestId('complex-card').filter({ hasText: '아파트' }).first().click();
  await expect(app.getByTestId('complex-median')).toBeVisible();
  await captureScreen('complex');
  await app.selectOption('전세');
  await app
    .getControl('radio', /㎡ \d+건/)
    .first()
    .click();
  await app.getByTestId('jeonse-ratio').evaluate((element) => element.scrollIntoView());
  await captureScreen('complex-transactions');
  await app.getControl('checkbox', '관심 단지').click();
  await app.launch();
  await app.openTab('더보기');
  await app.pressButton(/^관심 단지/);
  await captureScreen('more-favourites');
  await app.pressButton(/삭제$/);
  await captureScreen('more-favourite-deletion');
});

test('one size in budget and a high jeonse ratio, on fixtures', async ({
  app,
  page,
  captureScreen,
}) => {
  await page.goto('/?fake');
  await app.completeFirstRun('역삼동');
  await app.openNeighbourhood('봉천동');
  await app.openBudgetSheet();
  await app.selectOption('5억');
  await app.pressButton(/^상세 조건/);
  await app.toggleSwitch('일부 면적만 맞아도 보기');
  await app.applyBudget();
  await captureScreen('neighbourhood-any-size');
  await app.openComplex('푸른언덕');
  await app.selectOption('84㎡ 3건');
  await app.getByTestId('complex-median').evaluate((element) => element.scrollIntoView());
  await captureScreen('complex-jeonse-ratio');
});

test('complex loading and unavailable', async ({ app, page, captureScreen }) => {
  const failPendingRequests = await suspendRequests(page, /complex-details/);
  await app.startAtHome('역삼동');
  await app.openNeighbourhood('봉천동');
  await app.getByTestId('complex-card').first().click();
  await captureScreen('complex-loading');
  failPendingRequests();
  await expect(app.getText('아직 내려받지 않은 지역입니다')).toBeVisible();
  await captureScreen('complex-unavailable');
});

test.describe('edge cases of the published data', () => {
  test.skip(!HAS_REAL_DATA, 'SOURCE_DATA_DIRECTORY is not set');

  for (const [fileName, neighbourhoodName] of [
    ['most-complexes', '화곡동'],
    ['islands', '옹진군'],
  ]) {
    test(fileName, async ({ app, captureScreen }) => {
      await app.startAtHome('역삼동');
      await app.openNeighbourhood(neighbourhoodName);
      await captureScreen(`edge-${fileName}`);
    });
  }

  for (const [fileName, dongName, complexName] of [
    ['many-transactions', '대치동', '은마'],
    ['no-coordinates', '주안동', '성도빌라D'],
    ['no-unit-count', '봉천동', '동림오피스텔'],
    ['unnamed-villa', '역삼동', '역삼동 685-12'],
    ['longest-name', '풍동', '삼성캐슬풍동2차테라하우스(101동102동103동104동105동)'],
  ]) {
    test(fileName, async ({ app, captureScreen }) => {
      await app.startAtHome('역삼동');
      await app.openNeighbourhood(dongName);
      await app.openComplex(complexName);
      await captureScreen(`edge-${fileName}`);
      await app.pressButton('뒤로');
      await captureScreen(`edge-${fileName}-row`);
    });
  }
});
