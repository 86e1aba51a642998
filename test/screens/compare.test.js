import { screen } from '@testing-library/react-native';

import {
  expectRows,
  launchAtHome,
  navigateByText,
  openTab,
  pressLabel,
  pressText,
  typeText,
} from '../support/app';
import { createComparisonSet, createDraftRecords, createProfile } from '../support/records';

async function openCompare(regionNames, records) {
  const services = await launchAtHome({ ...createDraftRecords(...regionNames), ...records });
  await openTab('비교');
  return services;
}

test('shows the empty state without a column', async () => {
  await openCompare([]);

  expect(screen.getByText('비교할 동네를 추가하세요')).toBeVisible();
});

test('has every row, and labels the figures that a dong takes from its region', async () => {
  await openCompare(['봉천동', '송파구']);

  expectRows('comparison-row', [
    '거주 비율12.8%관악구 전체 기준14.1%',
    '매매 중위가4억 8,000만7건—',
    '전세 중위가4억4건—',
    '예산 내 단지2곳0곳',
    '역까지 평균 직선거리1.1 km—',
    '직장까지 직선거리8.0 km6.7 km',
    '20·30대 70%관악구 전체 기준20·30대 70%',
    '남성 : 여성60 : 40관악구 전체 기준60 : 40',
  ]);
});

test('marks the best value of each row that has two known values', async () => {
  await openCompare(['봉천동', '송파구']);

  const labels = screen.getAllByLabelText(/가장 유리$/).map(({ props }) => props['aria-label']);

  expect(labels).toEqual([
    '송파구 · 14.1% · 가장 유리',
    '봉천동 · 2곳 · 가장 유리',
    '송파구 · 6.7 km · 가장 유리',
  ]);
});

test('has separate share and distance rows for a second workplace', async () => {
  await openCompare(['봉천동'], { secondWorkplace: createProfile('여의도동') });

  expect(screen.getByText('영등포구 직장인 거주 비율')).toBeVisible();
  expect(screen.getByText('여의도동까지 직선거리')).toBeVisible();
});

test('distinguishes dongs of the same name by their district', async () => {
  await openCompare([], { settings: { compareDraft: ['1168010700', '1138010900'] } });

  expectRows('comparison-column', ['강남구 신사동', '은평구 신사동']);
});

test('removes a column without asking', async () => {
  await openCompare(['봉천동', '송파구']);

  await pressLabel('봉천동 빼기');

  expectRows('comparison-column', ['송파구']);
});

test('the tab counts the columns', async () => {
  await openCompare(['봉천동', '송파구']);

  expect(screen.getByLabelText('비교, 동네 2곳')).toHaveTextContent(/2/);
});

test('adds any neighbourhood by search', async () => {
  await openCompare([]);
  await pressText('동네 추가');
  await typeText('구, 동 이름으로 찾기', '여울');

  await navigateByText('여울동');

  expectRows('comparison-column', ['여울동']);
});

test('refuses to save a set without a name', async () => {
  await openCompare(['봉천동']);
  await pressLabel('비교 저장');

  await pressText('저장');

  expect(await screen.findByText('이름을 1~30자로 입력해 주세요')).toBeVisible();
});

test('shares the columns as text', async () => {
  const { shareText } = await openCompare(['봉천동']);

  await pressLabel('비교 공유');

  expect(shareText.mock.lastCall[0]).toContain(
    '[서울 관악구 봉천동]\n거주 비율 12.8% (관악구 전체 기준)\n매매 중위가 4억 8,000만 (7건)',
  );
});

describe('opening a saved set', () => {
  const records = { comparisonSets: [createComparisonSet('후보', ['서초구', '신림동'])] };

  test('fills an empty draft at once', async () => {
    await openCompare([], records);

    await navigateByText('저장한 비교', '후보');

    expectRows('comparison-column', ['서초구', '신림동']);
  });

  test('replaces another draft after confirmation', async () => {
    await openCompare(['송파구'], records);

    await navigateByText('저장한 비교', '후보', '열기');

    expectRows('comparison-column', ['서초구', '신림동']);
  });
});
