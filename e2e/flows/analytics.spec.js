import { expect, test } from '../support/fixtures';
import { recordRequests } from '../support/network';

async function visitEveryScreen(app) {
  await app.completeFirstRun('역삼동');
  await app.openNeighbourhood('봉천동');
  await app.getByTestId('complex-card').first().click();
  await app.pressButton('뒤로');
  await app.pressButton('뒤로');
  await app.saveComparison('후보');
  await app.openTab('더보기');
  for (const rowName of [/^관심 단지/, /^저장한 비교/, /^데이터 출처/, /^이용 안내/]) {
    await app.pressButton(rowName);
    await app.pressButton('뒤로');
  }
  await app.openTab('지도');
}

test('the server accepts every event that the app sends', async ({ app, page }) => {
  const requests = recordRequests(page, /\/events$/);
  await app.launch();

  await visitEveryScreen(app);

  const results = await Promise.all(
    requests.map(
      async (request) => `${request.postDataJSON().name} ${(await request.response()).status()}`,
    ),
  );
  expect(new Set(results)).toEqual(
    new Set(['screen_view 204', 'workplace_set 204', 'compare_saved 204']),
  );
});

test('no request reaches /events when statistics are disabled', async ({ app, page }) => {
  const requests = recordRequests(page, /\/events$/);
  await app.launch();
  await app.toggleSwitch('익명 이용 통계');

  await visitEveryScreen(app);

  expect(requests).toHaveLength(0);
});
