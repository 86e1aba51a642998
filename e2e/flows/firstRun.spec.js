import sum from 'lodash/sum';

import { expect, test } from '../support/fixtures';
import { API_REQUESTS, recordRequests, suspendRequests } from '../support/network';

async function sumResponseBytes(requests) {
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  return sum(sizes.map((size) => size.responseBodySize + size.responseHeadersSize));
}

test('the pickers lead to ten ranked rows, each with a price', async ({ app }) => {
  await app.launch();
  await app.pressButton('확인');
  await app.selectOption('서울');
  await app.pressButton(/^시·군·구/);
  await app.selectOption('강남구');
  await app.pressButton('저장');

  await expect(app.getByTestId('neighbourhood-card')).toHaveText(
    Array(10).fill(/%[\d,]+명매매\s중위가\s· [\d,]+건[\d,]+[억만]/),
  );
});

for (const districtName of ['동탄구', '검단구']) {
  test(`${districtName}, which is newer than the statistics, has a full list`, async ({ app }) => {
    await app.startAtHome(districtName);

    await expect(app.getByTestId('neighbourhood-card')).toHaveCount(10);
  });
}

test('a first launch needs at most 100 kB for the ranks', async ({ app, page }) => {
  const requests = recordRequests(page, /\/(meta|datasets\/(?!purchase-complexes))/);

  await app.startAtHome('강남구');

  expect(await sumResponseBytes(requests)).toBeLessThanOrEqual(100_000);
});

test('a first launch needs at most 1.5 MB for all ten prices', async ({ app, page }) => {
  const requests = recordRequests(page, API_REQUESTS);

  await app.startAtHome('강남구');

  expect(await sumResponseBytes(requests)).toBeLessThanOrEqual(1_500_000);
});

test('a server that never answers leads to the no-data screen', async ({ app, page }) => {
  await suspendRequests(page, API_REQUESTS);
  await app.launch();

  await app.pressButton('확인');

  await expect(app.getText('데이터를 불러올 수 없습니다')).toBeVisible({ timeout: 60_000 });
});
