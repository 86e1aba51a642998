import { expect, test } from '../support/fixtures';

/** Asserts that the list has rows and that each rendered row matches `pattern`. */
async function expectEveryComplex(app, pattern) {
  const cards = app.getByTestId('complex-card');
  await expect(cards.first()).toBeVisible();
  for (const text of await cards.allInnerTexts()) expect(text).toMatch(pattern);
}

test('판교역: a new jeonse up to 2억 in an officetel or villa becomes a favourite', async ({
  app,
  page,
}) => {
  await app.startAtHome('판교역');
  await app.openBudgetSheet();
  await app.selectOption('전세');
  await app.selectOption('2억');
  await app.getControl('checkbox', '아파트').click();
  await app.pressButton(/^상세 조건/);
  await app.toggleSwitch('전세 갱신 계약 제외');
  await app.applyBudget();
  await app.toggleSwitch('예산 맞는 곳만');
  await app.openFirstNeighbourhood();
  await expectEveryComplex(app, /\n(빌라|오피스텔)\n((1억)? ?([\d,]+만)?|2억)\n/);

  const firstCard = app.getByTestId('complex-card').first();
  const [name, , median] = (await firstCard.innerText()).split('\n');
  await firstCard.click();
  await app.getControl('checkbox', '관심 단지').click();
  await app.getText('관심 단지에 추가했습니다').waitFor();
  await page.reload();
  await app.openTab('더보기');
  await app.pressButton(/^관심 단지/);

  await expect(app.getText(name)).toBeVisible();
  await expect(app.getText(median)).toBeVisible();
  await expect(app.getText(/갱신\s제외/)).toBeVisible();
});

test('여의도동 and 역삼동: three dongs with 59 to 84 m² apartments up to 9억 are saved as a set', async ({
  app,
  page,
}) => {
  await app.startAtHome('여의도동', '역삼동');
  await app.selectOption('둘 다 가까운 동네');
  await app.openBudgetSheet();
  await app.selectOption('9억');
  await app.getControl('checkbox', '빌라').click();
  await app.getControl('checkbox', '오피스텔').click();
  await app.fillField('최소 면적', '59');
  await app.fillField('최대 면적', '84');
  await app.applyBudget();

  const dongNames = [];
  for (const index of [0, 1, 2]) {
    const card = app.getByTestId('neighbourhood-card').nth(index);
    await card.getByRole('checkbox').click();
    dongNames.push((await card.innerText()).split('\n')[0]);
  }
  await app.openTab('비교');
  await expect(app.getText(/^(여의도동|역삼동)까지 직선거리$/)).toHaveCount(2);
  await app.saveComparison('맞벌이 후보');
  await page.reload();
  await app.openTab('더보기');
  await app.pressButton(/^저장한 비교/);

  await expect(app.getControl('button', /^맞벌이 후보 .* 저장$/)).toContainText(
    dongNames.join(', '),
  );
});

test('송도동: only complexes within 500 m of a station are listed', async ({ app }) => {
  await app.startAtHome('송도동');
  await app.openBudgetSheet();
  await app.pressButton(/^상세 조건/);
  await app.selectOption('500 m 이내');
  await app.applyBudget();

  await app.openFirstNeighbourhood();

  // The first distance after the contract date is the station's.
  await expectEveryComplex(app, /\.\d\d\n[^m]*\s(\d0|[1-4]\d0|500)\sm\n/);
});
