import { screen, within } from '@testing-library/react-native';

import { createFixtureDatasets } from '../../dev/fixtureDatasets';
import { createComplex } from '../../dev/fixtureRows';
import { computeDistanceM } from '../../src/domain/distance';
import {
  createServices,
  expectRows,
  launchAtHome,
  navigateByText,
  openTab,
  pressLabel,
  typeText,
} from '../support/app';
import { createBudget, createFavourite } from '../support/records';

test('4. a minimum above the maximum shows the error and disables Apply', async () => {
  await launchAtHome();
  await pressLabel(/^예산 설정/);

  await typeText('최소 금액', '50000');
  await typeText('최대 금액', '30000');

  expect(await screen.findByText('최소 금액이 최대 금액보다 클 수 없습니다')).toBeVisible();
  expect(screen.getByRole('button', { name: '적용' })).toBeDisabled();
});

test('5. a neighbourhood lists only the apartments with a median within 0 to 50,000', async () => {
  await launchAtHome({ budget: createBudget({ maxPriceManwon: 50_000, types: ['apartment'] }) });

  await navigateByText('관악구');

  expectRows('complex-card', [/푸른언덕아파트4억 7,500만/]);
});

test('6. a station at 37.5090 is 1.0 km from a complex at 37.5000', async () => {
  const location = { lat: 37.5, lng: 127 };
  const distanceM = computeDistanceM(location, { lat: 37.509, lng: 127 });
  const complex = createComplex({ ...location, nearestSubway: { stationId: '강남', distanceM } });
  await launchAtHome({}, createServices(createFixtureDatasets({ complexes: [complex] })));

  await navigateByText('관악구', complex.name);

  expect(await screen.findByLabelText(/^강남역 직선/)).toHaveTextContent(/1\.0 km/);
});

describe('7. a complex without a unit count or jeonse transactions, opened for jeonse', () => {
  beforeEach(async () => {
    await launchAtHome({
      budget: createBudget({ dealType: 'jeonse' }),
      favourites: [createFavourite('산마루빌')],
    });
    await openTab('더보기');
    await navigateByText('관심 단지', '산마루빌');
  });

  test('shows a dash for the units', () => {
    expect(screen.getByText(/세대수 —$/)).toBeVisible();
  });

  test('shows a dash for the median', () => {
    expect(within(screen.getByTestId('complex-median')).getByText('—')).toBeVisible();
  });

  test('shows no zero', () => {
    expect(screen.queryAllByText(/(?<![\d,.])0(?![\d.])/).length).toBe(0);
  });
});
