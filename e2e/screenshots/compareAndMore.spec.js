import { expect, test } from '../support/fixtures';
import { suspendRequests } from '../support/network';

test.beforeEach(async ({ app }) => {
  await app.startAtHome('역삼동');
});

test('compare', async ({ app, captureScreen }) => {
  await app.openTab('비교');
  await captureScreen('compare-empty');
  await app.pressButton('동네 추가');
  await captureScreen('compare-search');
  await app.pressButton('뒤로');
  for (const name of ['송파구', '봉천동', '분당구']) await app.addToComparison(name);
  await app.waitUntilLoaded();
  await captureScreen('compare');
  await app.getControl('button', /^저장한 비교/).scrollIntoViewIfNeeded();
  await captureScreen('compare-end');
  await app.pressButton('비교 저장');
  await app.pressButton('저장');
  await captureScreen('compare-save-invalid');
  await app.fillField('비교 이름', '1순위 후보');
  await app.pressButton('저장');
  await app.pressButton('송파구 빼기');
  await app.launch();
  await app.openTab('더보기');
  await app.pressButton(/^저장한 비교/);
  await expect(app.getText('1순위 후보')).toBeVisible();
  await captureScreen('compare-saved');
  await app.getText('1순위 후보').click();
  await captureScreen('compare-saved-replacement');
});

test('compare loading and unavailable', async ({ app, page, captureScreen }) => {
  const failPendingRequests = await suspendRequests(page, /jeonse-complexes/);
  await app.openTab('비교');
  await app.addToComparison('영등포구');
  await captureScreen('compare-loading');
  failPendingRequests();
  await expect(app.getText('아직 내려받지 않은 지역입니다')).toBeVisible();
  await captureScreen('compare-unavailable');
});

test('more', async ({ app, captureScreen }) => {
  await app.openTab('더보기');
  await captureScreen('more');
  for (const [fileName, rowName] of [
    ['favourites-empty', /^관심 단지/],
    ['saved-empty', /^저장한 비교/],
    ['data-sources', /^데이터 출처/],
    ['notices', /^이용 안내/],
  ]) {
    await app.pressButton(rowName);
    await captureScreen(`more-${fileName}`);
    await app.pressButton('뒤로');
  }
  await app.pressButton('모든 데이터 초기화');
  await expect(app.getText('모든 데이터를 초기화할까요?')).toBeVisible();
  await captureScreen('more-reset');
});
