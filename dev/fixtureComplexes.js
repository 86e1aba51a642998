import { getRegionCode } from './fixtureRegions';
import { createComplex, createTransaction } from './fixtureRows';

const createTransactions = (prices, fields) =>
  prices.map((priceManwon) => createTransaction({ priceManwon, ...fields }));

/** Fictional complexes. */
export const FIXTURE_COMPLEXES = [
  createComplex({
    name: '푸른언덕',
    transactions: [
      createTransaction({ contractDate: '2026-12-20', priceManwon: 99_000, cancelled: true }),
      createTransaction({ contractDate: '2026-12-06', priceManwon: 49_000, isDirectSale: true }),
      ...createTransactions([47_000, 48_000]),
      ...createTransactions([35_000], { areaM2: 59.9 }),
      ...createTransactions([39_000, 41_000, 42_000], { dealType: 'jeonse' }),
      ...createTransactions([31_000], { dealType: 'jeonse', isRenewal: true }),
    ],
  }),
  createComplex({
    name: '한빛타워',
    parcelNumber: '2',
    lng: 126.96,
    nearestSubway: { stationId: '서울대입구', distanceM: 2000 },
    transactions: [
      ...createTransactions([91_000, 95_000]),
      ...createTransactions([45_000], { areaM2: 39.5 }),
    ],
  }),
  createComplex({
    name: '다온빌',
    type: 'villa',
    dongCode: getRegionCode('신림동'),
    lng: 126.93,
    nearestSubway: { stationId: '서울대입구', distanceM: 2001 },
    transactions: createTransactions([21_000], { areaM2: 42.1, floor: -1 }),
  }),
  createComplex({
    name: '산마루빌',
    type: 'villa',
    parcelNumber: '9',
    dongCode: getRegionCode('신림동'),
    lat: 37.44,
    units: null,
    nearestSubway: { stationId: '서울대입구', distanceM: 5200 },
    transactions: createTransactions([18_000], { contractDate: '2025-03-14' }),
  }),
  createComplex({
    name: '가람스퀘어',
    type: 'officetel',
    dongCode: getRegionCode('역삼동'),
    lat: 37.499,
    lng: 127.03,
    units: null,
    nearestSubway: { stationId: '강남', distanceM: 210 },
    transactions: createTransactions([32_000, 34_000], { areaM2: 24.6 }),
  }),
];
