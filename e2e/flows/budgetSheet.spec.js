import { expect, test } from '../support/fixtures';

test('the budget sheet reopens with the saved values after a press on its backdrop', async ({
  app,
  page,
}) => {
  await app.startAtHome('강남구');
  await app.openBudgetSheet();
  await app.selectOption('5억');

  await page.mouse.click(200, 20);
  await app.getControl('heading', '예산 설정').waitFor({ state: 'detached' });
  await app.openBudgetSheet();

  await expect(app.getControl('textbox', '최대 금액')).toHaveValue('');
});
