import { expect, test } from '../support/fixtures';
import { pressClustersUntilSheetOpens, zoomMapIn } from '../support/map';
import { suspendRequests } from '../support/network';

test.beforeEach(async ({ app }) => {
  await app.startAtHome('역삼동');
});

for (const [fileName, layerName] of [
  ['density', '직장 밀집도'],
  ['far', '역에서 먼 단지'],
  ['flow', '통근 흐름'],
]) {
  test(`${fileName} layer`, async ({ app, captureScreen }) => {
    await app.openTab('지도');
    await app.selectOption(layerName);
    await app.waitUntilMapIsIdle();
    await captureScreen(`map-${fileName}`);
    await zoomMapIn(app, fileName === 'flow' ? 1 : 3);
    await captureScreen(`map-${fileName}-zoomed`);
  });
}

test('region sheet', async ({ app, captureScreen }) => {
  await app.openTab('지도');
  await app.waitUntilMapIsIdle();
  await app.getByTestId('map').click();
  await expect(app.getByTestId('map-sheet')).toBeVisible();
  await app.waitUntilMapIsIdle();
  await captureScreen('map-region-sheet');
});

test('complex sheet', async ({ app, captureScreen }) => {
  await app.openTab('지도');
  await app.selectOption('역에서 먼 단지');
  await pressClustersUntilSheetOpens(app);
  await captureScreen('map-complex-sheet');
});

test('loading and unavailable', async ({ app, page, captureScreen }) => {
  const failPendingRequests = await suspendRequests(page, /complex-points/);
  await app.openTab('지도');
  await app.waitUntilMapIsIdle();
  await app.selectOption('역에서 먼 단지');
  await captureScreen('map-loading');
  failPendingRequests();
  await expect(app.getText('지도 데이터를 불러오지 못했습니다')).toBeVisible();
  await captureScreen('map-unavailable');
});
