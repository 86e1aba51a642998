import { expect, test } from '../support/fixtures';
import { API_REQUESTS, suspendRequests } from '../support/network';

test('first run', async ({ app, captureScreen }) => {
  await app.launch();
  await expect(app.getText('시작하기 전에 확인해 주세요')).toBeVisible();
  await captureScreen('onboarding-disclaimer');
  await app.pressButton('확인');
  await expect(app.getText('직장인이 많은 곳')).toBeVisible();
  await captureScreen('onboarding-workplace-empty');
  await app.pressButton(/^시·군·구/);
  await captureScreen('onboarding-picker');
  await app.selectOption('강남구');
  await app.searchWorkplace('역삼동');
  await captureScreen('onboarding-workplace');
  await app.fillField('구, 동, 역 이름으로 찾기', '강나');
  await captureScreen('onboarding-search');
  await app.fillField('구, 동, 역 이름으로 찾기', '해운대');
  await captureScreen('onboarding-search-empty');
  await app.pressButton('검색어 지우기');
  await app.pressButton('두 번째 직장 추가');
  await app.searchWorkplace('판교역');
  await captureScreen('onboarding-second-workplace');
});

test('first run without a connection', async ({ app, page, captureScreen }) => {
  const failPendingRequests = await suspendRequests(page, API_REQUESTS);
  await app.launch();
  await app.pressButton('확인');
  await captureScreen('onboarding-loading');
  failPendingRequests();
  await expect(app.getText('데이터를 불러올 수 없습니다')).toBeVisible();
  await captureScreen('onboarding-no-data');
});
