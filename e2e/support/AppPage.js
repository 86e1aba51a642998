import { expect } from '@playwright/test';

import { API_PORT } from './environment';

/** The user's actions. Screens stay mounted behind the top one, so locators match visible ones. */
export class AppPage {
  constructor(page) {
    this.page = page;
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).and(this.#getDisplayedElements());
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).and(this.#getDisplayedElements());
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  #getDisplayedElements() {
    return this.page.locator(':visible:not([aria-hidden="true"] *)');
  }

  async launch({ apiUrl = `http://127.0.0.1:${API_PORT}` } = {}) {
    await this.page.goto(`/?api=${apiUrl}`);
  }

  async pressButton(name) {
    await this.getControl('button', name).click();
  }

  async selectOption(name) {
    await this.getControl('radio', name).click();
  }

  async toggleSwitch(name) {
    await this.page.getByRole('switch', { name }).click();
  }

  async fillField(name, text) {
    await this.getControl('textbox', name).fill(text);
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async waitUntilLoaded() {
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }

  async searchWorkplace(name) {
    await this.fillField('구, 동, 역 이름으로 찾기', name);
    await this.page.getByRole('button', { name }).first().click();
  }

  /** Goes through the first run, up to Home. */
  async completeFirstRun(workplaceName, secondWorkplaceName) {
    await this.pressButton('확인');
    await this.searchWorkplace(workplaceName);
    if (secondWorkplaceName) {
      await this.pressButton('두 번째 직장 추가');
      await this.searchWorkplace(secondWorkplaceName);
    }
    await this.pressButton('저장');
    await expect(this.getByTestId('neighbourhood-card').first()).toBeVisible();
    await this.waitUntilLoaded();
  }

  async startAtHome(workplaceName, secondWorkplaceName) {
    await this.launch();
    await this.completeFirstRun(workplaceName, secondWorkplaceName);
  }

  async openBudgetSheet() {
    await this.pressButton(/^예산 설정/);
    await this.getControl('button', '초기화').click({ trial: true });
  }

  async applyBudget() {
    await this.pressButton(/^적용/);
    await expect(this.getControl('heading', '예산 설정')).toHaveCount(0);
    await this.waitUntilLoaded();
  }

  async addToComparison(neighbourhoodName) {
    await this.pressButton('동네 추가');
    await this.fillField('구, 동 이름으로 찾기', neighbourhoodName);
    await this.page.getByRole('checkbox', { name: neighbourhoodName }).first().click();
  }

  async saveComparison(name) {
    await this.pressButton('비교 저장');
    await this.fillField('비교 이름', name);
    await this.pressButton('저장');
    await expect(this.getText('비교를 저장했습니다')).toBeVisible();
  }

  async openFirstNeighbourhood() {
    await this.getByTestId('neighbourhood-card').first().getByRole('button').first().click();
  }

  /** Opens any neighbourhood, ranked or not, through a column of Compare. */
  async openNeighbourhood(name) {
    await this.openTab('비교');
    await this.addToComparison(name);
    await this.pressButton(name);
    await expect(this.page.getByRole('heading', { name: /^예산 내 단지 \d/ })).toBeVisible();
  }

  async openComplex(name) {
    await this.pressButton('단지 검색');
    await this.fillField('단지 이름으로 찾기', name);
    await this.getText(name).first().click();
    await expect(this.getByTestId('complex-median')).toBeVisible();
  }

  async waitUntilMapIsIdle() {
    await this.waitUntilLoaded();
    // The renderer turns busy on its next frame, so a single idle reading can be the previous one.
    await expect(async () => {
      await expect(this.getByTestId('map')).toHaveAttribute('aria-busy', 'false');
      await this.page.waitForTimeout(400);
      expect(await this.getByTestId('map').getAttribute('aria-busy')).toBe('false');
    }).toPass();
  }
}
