import { screen } from '@testing-library/react-native';

import * as chipModule from '../../src/components/common/Chip';
import * as cardModule from '../../src/components/home/NeighbourhoodCard';
import { expectRows, launchAtHome, navigateByText, pressLabel, restartApp } from '../support/app';
import { createBudget, createProfile } from '../support/records';

test('a row shows the rank, distance, share, count, median and top dongs', async () => {
  await launchAtHome({ budget: createBudget({ maxPriceManwon: 50_000 }) });

  expect(screen.getAllByTestId('neighbourhood-card')[2]).toHaveTextContent(
    /^3관악구서울 · 직장까지 직선 9\.1 km12\.8%10,000명매매 중위가 · 8건4억 7,500만.*예산 내 2곳봉천동 1신림동 1$/,
  );
});

test('the region whose centroid is the workplace point has no distance', async () => {
  await launchAtHome({ workplace: createProfile('강남구') });

  expect(screen.getByText('서울 · 직장과 같은 지역')).toBeVisible();
});

test('a district in a group says that the figures cover the group', async () => {
  await launchAtHome({ workplace: createProfile('화성시 동탄구') });

  expect(screen.getByText(/화성시 전체 기준입니다/)).toBeVisible();
});

test('60대+ gives the reason why it has no rows', async () => {
  await launchAtHome();

  await navigateByText('60대+');

  expect(screen.getByText('국민연금 직장·거주지 통계는 59세까지만 공개됩니다.')).toBeVisible();
});

test('the age band is kept across a restart', async () => {
  const services = await launchAtHome();
  await navigateByText('20대');

  await restartApp(services);

  expect(screen.getByRole('radio', { name: '20대' })).toBeChecked();
});

test('a dong opens Neighbourhood Detail with that dong selected', async () => {
  await launchAtHome();

  await navigateByText('신림동 1');

  expectRows('complex-card', ['다온빌']);
});

test('toggling one row renders its chip again and no card', async () => {
  const chipSpy = jest.spyOn(chipModule, 'default');
  const cardSpy = jest.spyOn(cardModule, 'default');
  await launchAtHome();
  chipSpy.mockClear();
  cardSpy.mockClear();

  await pressLabel('송파구 비교');

  expect(chipSpy.mock.calls.map(([props]) => props['aria-label'])).toEqual(['송파구 비교']);
  expect(cardSpy.mock.calls.length).toBe(0);
});

describe('예산 맞는 곳만', () => {
  test('hides the regions without a match and keeps the original ranks', async () => {
    await launchAtHome();

    await navigateByText('예산 맞는 곳만');

    expectRows('neighbourhood-card', [/^1강남구/, /^3관악구/]);
  });

  test('loads the next ten ranks', async () => {
    await launchAtHome({ homeFilter: { ageBand: '30', sex: 'F', isBudgetOnly: true } });

    await navigateByText('다음 10개 순위 보기');

    expectRows('neighbourhood-card', [/^10관악구/, /^12강남구/]);
  });
});

describe('둘 다 가까운 동네', () => {
  beforeEach(async () => {
    await launchAtHome({ secondWorkplace: createProfile('여의도동') });
    await navigateByText('둘 다 가까운 동네');
  });

  test('lists the dongs with a match by the longer of the two distances', () => {
    expectRows('neighbourhood-card', [/^봉천동/, /^신림동/, /^역삼동/]);
  });

  test('leads to complex rows with both distances', async () => {
    await navigateByText('신림동');

    expectRows('complex-card', [/역삼동 9\.8 km.*여의도동 4\.9 km/]);
  });
});
