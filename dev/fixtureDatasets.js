import groupBy from 'lodash/groupBy';

import { isDong, isStatRegion } from '../src/domain/regions';
import { FIXTURE_COMPLEXES } from './fixtureComplexes';
import { FIXTURE_REGIONS, getRegionCode } from './fixtureRegions';
import { createResidenceStat } from './fixtureRows';

const STATIONS = [
  ['강남', ['2호선', '신분당선'], '역삼동', 37.498, 127.028],
  ['서울대입구', ['2호선'], '봉천동', 37.481, 126.953],
].map(([name, lineNames, dongName, lat, lng]) => ({
  id: name,
  name,
  lineNames,
  dongCode: getRegionCode(dongName),
  lat,
  lng,
}));

/** Counts fall in the order of `statRegions`, except for women in their 30s, whose counts rise. */
const createResidenceStats = (statRegions) =>
  statRegions.flatMap(({ code }, index) => {
    const weight = statRegions.length - index;
    return [
      createResidenceStat(code, weight * 1000),
      createResidenceStat(code, weight * 600, { sex: 'M' }),
      createResidenceStat(code, weight * 400, { sex: 'F' }),
      createResidenceStat(code, weight * 200, { ageBand: '20' }),
      createResidenceStat(code, weight * 500, { ageBand: '30' }),
      createResidenceStat(code, weight * 300, { ageBand: '40' }),
      createResidenceStat(code, (index + 1) * 11, { ageBand: '30', sex: 'F' }),
    ];
  });

function createSquareBoundary({ code, level, centroidLat, centroidLng }) {
  const radius = level === 'dong' ? 0.006 : 0.016;
  const [west, east] = [centroidLng - radius, centroidLng + radius];
  const [south, north] = [centroidLat - radius, centroidLat + radius];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { regionCode: code, boundary: { type: 'Polygon', coordinates: [ring] } };
}

function createSummaryPartitions(complexes, regions, dealType) {
  const isRecent = (transaction) =>
    transaction.dealType === dealType &&
    !transaction.cancelled &&
    transaction.contractDate >= '2026';
  const summaries = complexes
    .map((complex) => ({ ...complex, transactions: complex.transactions.filter(isRecent) }))
    .filter((complex) => complex.transactions.length > 0);

  return groupBy(
    summaries,
    ({ dongCode }) => regions.find((region) => region.code === dongCode).statRegionCode,
  );
}

/** Derives every dataset of the API from a few regions and complexes. */
export function createFixtureDatasets({
  regions = FIXTURE_REGIONS,
  complexes = FIXTURE_COMPLEXES,
} = {}) {
  const statRegions = regions.filter(isStatRegion);
  const districts = regions.filter((region) => region.level === 'sigungu');
  const dongs = regions.filter(isDong);

  return {
    regions,
    'sigungu-boundaries': districts.map(createSquareBoundary),
    'dong-boundaries': dongs.map(createSquareBoundary),
    'workplace-density': [...districts, ...dongs].map(({ code }, index) => ({
      regionCode: code,
      workerCount: 210_000 - index * 10_000,
      perKm2: 5250 - index * 250,
    })),
    'subway-stations': STATIONS,
    'complex-points': complexes
      .filter(({ nearestSubway }) => nearestSubway?.distanceM > 300)
      .map(({ id, lat, lng, nearestSubway }) => ({
        id,
        lat,
        lng,
        subwayDistanceM: nearestSubway.distanceM,
      })),
    'residence-stats': Object.fromEntries(
      statRegions.map(({ code }) => [code, createResidenceStats(statRegions)]),
    ),
    'purchase-complexes': createSummaryPartitions(complexes, regions, 'purchase'),
    'jeonse-complexes': createSummaryPartitions(complexes, regions, 'jeonse'),
    'complex-details': groupBy(complexes, 'dongCode'),
  };
}
