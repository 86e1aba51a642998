import { expect, test } from '../support/fixtures';

const REMOVED_DONG_CODE = '1168099900';

/** Edits a stored record and restarts the app. AsyncStorage is localStorage in a browser. */
async function restartWithRecord(page, recordName, computeNextValue) {
  const key = `chulgeun:${recordName}`;
  const storedText = await page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
  const value = computeNextValue(JSON.parse(storedText)?.value);
  const text = JSON.stringify({ schemaVersion: 1, value });
  await page.evaluate((entry) => localStorage.setItem(...entry), [key, text]);
  await page.reload();
}

test.beforeEach(async ({ app }) => {
  await app.startAtHome('역삼동');
});

test('removed complex', async ({ app, page, captureScreen }) => {
  await restartWithRecord(page, 'favourites', () => [
    { complexId: `${REMOVED_DONG_CODE}__villa_1_a1b2c3`, name: '예시빌라', addedAt: '2027-01-05' },
  ]);
  await app.openTab('더보기');
  await app.pressButton(/^관심 단지/);
  await expect(app.getText('최신 데이터에서 찾을 수 없는 단지입니다')).toBeVisible();
  await captureScreen('obsolete-favourite');
  await app.getText('예시빌라').click();
  await captureScreen('obsolete-complex');
});

test('removed region', async ({ app, page, captureScreen }) => {
  await restartWithRecord(page, 'settings', (settings) => ({
    ...settings,
    compareDraft: [REMOVED_DONG_CODE, '1168010700', '1138010900'],
  }));
  await app.openTab('비교');
  await app.waitUntilLoaded();
  await captureScreen('obsolete-column');
  await app.pressButton('찾을 수 없는 지역');
  await expect(app.getText('최신 데이터에서 찾을 수 없는 지역입니다')).toBeVisible();
  await captureScreen('obsolete-region');
});

test('removed workplace', async ({ app, page, captureScreen }) => {
  await restartWithRecord(page, 'workplace', (profile) => ({
    ...profile,
    dongCode: REMOVED_DONG_CODE,
  }));
  await expect(app.getText(/^행정구역이 바뀌어/)).toBeVisible();
  await captureScreen('obsolete-workplace');
});
