import { screen } from '@testing-library/react-native';

import { createFixtureDatasets } from '../../dev/fixtureDatasets';
import { getRegionCode } from '../../dev/fixtureRegions';
import {
  createServices,
  launchAtHome,
  navigateByText,
  openTab,
  pressLabel,
  pressText,
} from '../support/app';
import {
  fireMapEvent,
  getMapFeatures,
  openMapLayer,
  pressMapMarker,
  pressMapRegion,
} from '../support/map';
import { getComplex } from '../support/records';

const getRegionCodes = (sourceId) =>
  getMapFeatures(sourceId).map(({ properties }) => properties.regionCode);

test('the first layer loads neither dong boundaries nor complex points', async () => {
  const { apiClient } = await launchAtHome();
  apiClient.requestedPaths.length = 0;

  await openMapLayer('직장 밀집도');

  expect(apiClient.requestedPaths).toEqual([
    '/datasets/sigungu-boundaries',
    '/datasets/workplace-density',
  ]);
});

test('the choropleth switches to dongs on zoom', async () => {
  await launchAtHome();
  await openMapLayer('직장 밀집도');

  await fireMapEvent('zoomChange', 12);

  expect(getRegionCodes('density')).toContain(getRegionCode('봉천동'));
  expect(screen.getByText('동별 ㎢당 직장인 · 2026.12')).toBeVisible();
});

test('a layer that failed to load has a retry', async () => {
  const { apiClient } = await launchAtHome();
  apiClient.setFault({ kind: 'offline', path: 'complex-points' });
  await openMapLayer('역에서 먼 단지');
  apiClient.setFault();

  await pressText('다시 시도');

  expect(await screen.findByText(/넘는 단지 3곳$/)).toBeVisible();
});

test('says so when the base map is unavailable', async () => {
  await launchAtHome();
  await openMapLayer('직장 밀집도');

  await fireMapEvent('baseMapChange', false);

  expect(screen.getByText('배경 지도를 불러오지 못해 데이터만 표시합니다')).toBeVisible();
});

test('uses the threshold that is set in More', async () => {
  await launchAtHome();
  await openTab('더보기');
  await pressLabel(/^기준 거리 늘리기/);

  await openMapLayer('역에서 먼 단지');

  expect(screen.getByText(/^역까지 직선 1\.1 km/)).toBeVisible();
});

test("the flow follows Home's age band and sex", async () => {
  await launchAtHome({ homeFilter: { ageBand: '30', sex: 'F' } });

  await openMapLayer('통근 흐름');

  expect(screen.getByLabelText('1위 화성시')).toBeVisible();
});

describe('a pressed region', () => {
  async function pressDistrict(name) {
    await launchAtHome();
    await openMapLayer('직장 밀집도');
    await pressMapRegion(getRegionCode(name));
  }

  test('is highlighted', async () => {
    await pressDistrict('강남구');

    expect(getRegionCodes('selectedRegion')).toEqual([getRegionCode('강남구')]);
  });

  test('has its values in the sheet', async () => {
    await pressDistrict('강남구');

    expect(screen.getByTestId('map-sheet')).toHaveTextContent(
      /^서울 강남구직장인210,000명㎢당5,250명/,
    );
  });

  test('can be added to the comparison', async () => {
    await pressDistrict('강남구');

    await pressLabel('강남구 비교');

    expect(screen.getByLabelText('비교, 동네 1곳')).toBeVisible();
  });

  test('links to its group', async () => {
    await pressDistrict('화성시 동탄구');

    await navigateByText('화성시 단지 보기');

    expect(screen.getByRole('heading', { name: '화성시' })).toBeVisible();
  });
});

test('a marker offers every complex at its position', async () => {
  const pressedComplex = getComplex('다온빌');
  const coveredComplex = { ...pressedComplex, id: `${pressedComplex.id}0`, name: '다온빌2차' };
  const datasets = createFixtureDatasets({ complexes: [pressedComplex, coveredComplex] });
  await launchAtHome({}, createServices(datasets));
  await openMapLayer('역에서 먼 단지');
  await pressMapMarker(pressedComplex);

  await navigateByText('다온빌2차 · 빌라', '단지 정보 보기');

  expect(screen.getByRole('heading', { name: '다온빌2차' })).toBeVisible();
});

describe('a pressed marker', () => {
  beforeEach(async () => {
    await launchAtHome();
    await openMapLayer('역에서 먼 단지');
  });

  test('leads to Complex Detail, also without a price', async () => {
    await pressMapMarker(getComplex('산마루빌'));

    await navigateByText('단지 정보 보기');

    expect(screen.getByText('최근 12개월간 신고된 매매 거래가 없습니다')).toBeVisible();
  });

  test('shows a dash for a station beyond 5 km', async () => {
    await pressMapMarker(getComplex('산마루빌'));

    expect(screen.getByLabelText('지하철역 —')).toBeVisible();
  });

  test("follows a change of the budget's deal type", async () => {
    await pressMapMarker(getComplex('다온빌'));
    await openTab('홈');
    await pressLabel(/^예산 설정/);
    await navigateByText('전세', /^적용/);

    await openTab('지도');

    expect(screen.getByText('전세 12개월 중위가')).toBeVisible();
  });

  test('does not rebuild the markers', async () => {
    const features = getMapFeatures('complexes');

    await pressMapMarker(getComplex('산마루빌'));

    expect(getMapFeatures('complexes')).toBe(features);
  });
});
