import { FIXTURE_COMPLEXES } from '../../dev/fixtureComplexes';
import { FIXTURE_REGIONS, getRegionCode } from '../../dev/fixtureRegions';
import { DEFAULT_BUDGET, MAX_PRICE_MANWON } from '../../src/domain/budget';
import { createRegionIndex } from '../../src/domain/regions';
import { createWorkplaceProfile, resolveWorkplace } from '../../src/domain/workplace';

export const TIMESTAMP = '2027-01-05T03:00:00.000Z';

export const regionIndex = createRegionIndex(FIXTURE_REGIONS);

export const getRegion = (name) => regionIndex.resolveRegion(getRegionCode(name));

export const getComplex = (name) => FIXTURE_COMPLEXES.find((complex) => complex.name === name);

export const createProfile = (regionName, station) => ({
  ...createWorkplaceProfile({ region: getRegion(regionName), station }, regionIndex),
  updatedAt: TIMESTAMP,
});

export const createWorkplace = (regionName) =>
  resolveWorkplace(createProfile(regionName), regionIndex);

/** The price range applies to both deal types. */
export function createBudget({
  minPriceManwon = 0,
  maxPriceManwon = MAX_PRICE_MANWON,
  ...fields
} = {}) {
  const priceRange = { minPriceManwon, maxPriceManwon };
  return {
    ...DEFAULT_BUDGET,
    priceRanges: { purchase: priceRange, jeonse: priceRange },
    ...fields,
  };
}

export const createFavourite = (name) => ({
  complexId: getComplex(name).id,
  name,
  addedAt: TIMESTAMP,
});

export const createComparisonSet = (name, regionNames) => ({
  id: name,
  name,
  regionCodes: regionNames.map(getRegionCode),
  createdAt: TIMESTAMP,
});

export const createDraftRecords = (...regionNames) => ({
  settings: { compareDraft: regionNames.map(getRegionCode) },
});
