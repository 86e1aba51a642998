// Builders of single API rows with valid defaults.

export const createRegion = (fields) => ({
  level: 'sigungu',
  parentCode: '1100000000',
  centroidLat: 37.5,
  centroidLng: 127,
  statRegionCode: fields.code,
  formerCodes: [],
  ...fields,
});

export const createTransaction = (fields) => ({
  dealType: 'purchase',
  contractDate: '2026-11-20',
  areaM2: 84.97,
  floor: 7,
  priceManwon: 48_000,
  isRenewal: false,
  isDirectSale: false,
  cancelled: false,
  ...fields,
});

export function createComplex({ parcelNumber = '1', nameHash = 'a1b2c3', ...fields } = {}) {
  const { dongCode = '1162010100', type = 'apartment' } = fields;
  return {
    id: `${dongCode}__${type}_${parcelNumber}_${nameHash}`,
    name: '예시아파트',
    type,
    dongCode,
    lat: 37.482,
    lng: 126.95,
    buildYear: 1998,
    units: 412,
    nearestSubway: { stationId: '서울대입구', distanceM: 250 },
    nearestBusStop: { name: '예시정류장', distanceM: 80 },
    transactions: [createTransaction()],
    ...fields,
  };
}

export const createResidenceStat = (residenceCode, workerCount, demographic) => ({
  residenceCode,
  ageBand: 'all',
  sex: 'all',
  workerCount,
  ...demographic,
});
