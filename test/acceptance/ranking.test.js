import { screen } from '@testing-library/react-native';
import sum from 'lodash/sum';

import { createServices, launchApp, launchAtHome, navigateByText, pressText } from '../support/app';

const getDisplayedNumbers = (pattern) =>
  screen.getAllByText(pattern).map(({ children }) => parseFloat(children[0].replace(/,/g, '')));

describe('1. first launch while offline', () => {
  let services;

  beforeEach(async () => {
    services = createServices();
    services.apiClient.setFault({ kind: 'offline' });
    await launchApp(services);
  });

  test('shows the disclaimer first', async () => {
    expect(await screen.findByText('정부 기관과 무관한 민간 서비스입니다')).toBeVisible();
  });

  test('shows the no-data screen with a retry button after 확인', async () => {
    await pressText('확인');

    expect(await screen.findByText('데이터를 불러올 수 없습니다')).toBeVisible();
    expect(screen.getByRole('button', { name: '다시 시도' })).toBeEnabled();
  });

  test('continues to Workplace Setup when the retry succeeds', async () => {
    await navigateByText('확인');
    services.apiClient.setFault();

    await pressText('다시 시도');

    expect(await screen.findByText('어디로 출근하시나요?')).toBeVisible();
  });
});

describe('2. top 10 list', () => {
  beforeEach(async () => {
    await launchApp();
    await navigateByText('확인', '서울', '직장이 있는 곳을 골라 주세요', '강남구', '저장');
  });

  test('lists ten of the twelve residences by descending count', () => {
    expect(getDisplayedNumbers(/^[\d,]+명$/)).toEqual([
      12_000, 11_000, 10_000, 9000, 8000, 7000, 6000, 5000, 4000, 3000,
    ]);
  });

  test('has shares that add up to at most 100%', () => {
    const shares = getDisplayedNumbers(/^[\d.]+%$/);

    expect(shares).toHaveLength(10);
    expect(sum(shares)).toBeLessThanOrEqual(100);
  });
});

test('3. 30대 and 여성 show the ranking and counts of that combination', async () => {
  await launchAtHome();

  await navigateByText('30대', '여성');

  expect(screen.getAllByTestId('neighbourhood-card')[0]).toHaveTextContent(/화성시/);
  expect(getDisplayedNumbers(/^[\d,]+명$/)).toEqual([132, 121, 110, 99, 88, 77, 66, 55, 44, 33]);
});
