import { expect, test } from '../support/fixtures';
import { pressClustersUntilSheetOpens } from '../support/map';

test.beforeEach(async ({ app }) => {
  await app.startAtHome('역삼동');
  await app.openTab('지도');
});

test('a press on a region leads to its complexes', async ({ app }) => {
  await app.waitUntilMapIsIdle();

  await app.getByTestId('map').click();
  await app.pressButton('이 지역 단지 보기');

  await expect(app.getByTestId('complex-card').first()).toBeVisible();
});

test('presses on clusters zoom in to a complex, which leads to its detail', async ({ app }) => {
  await app.selectOption('역에서 먼 단지');

  await pressClustersUntilSheetOpens(app);
  await app.pressButton('단지 정보 보기');

  await expect(app.getByTestId('complex-median')).toBeVisible();
});
