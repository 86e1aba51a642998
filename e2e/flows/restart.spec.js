import { startApiServer } from '../../dev/apiServer.mjs';
import { DATABASE_NAME, STOPPABLE_API_PORT } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { API_REQUESTS, recordRequests } from '../support/network';

test('a warm launch requests /meta and no dataset', async ({ app, page }) => {
  await app.startAtHome('강남구');
  const requests = recordRequests(page, API_REQUESTS);

  await page.reload();
  await expect(app.getByTestId('neighbourhood-card')).toHaveCount(10);
  await app.waitUntilLoaded();

  expect(requests.map((request) => new URL(request.url()).pathname)).toEqual(['/meta']);
});

test('a restart with the server stopped shows the same rows and the banner', async ({
  app,
  page,
}) => {
  const { url, stopServer } = await startApiServer({
    port: STOPPABLE_API_PORT,
    databaseName: DATABASE_NAME,
    sourceDirectory: process.env.SOURCE_DATA_DIRECTORY,
  });
  try {
    await app.launch({ apiUrl: url });
    await app.completeFirstRun('강남구');
  } finally {
    await stopServer();
  }
  const rowTexts = await app.getByTestId('neighbourhood-card').allTextContents();

  await page.reload();

  await expect(app.getText(/^연결할 수 없어 \d+월 \d+일에 저장한 데이터/)).toBeVisible();
  await expect(app.getByTestId('neighbourhood-card')).toHaveText(rowTexts);
});

test('a reset leads to the disclaimer, also after a restart', async ({ app, page }) => {
  await app.startAtHome('강남구');
  await app.openTab('더보기');

  await app.pressButton('모든 데이터 초기화');
  await app.pressButton('초기화');
  await app.getControl('button', '확인').waitFor();
  await page.reload();

  await expect(app.getText('시작하기 전에 확인해 주세요')).toBeVisible();
});
