import uniqBy from 'lodash/uniqBy';
import * as yup from 'yup';

import { computeDistanceM } from './distance';
import { getCentroid, omitCityName } from './regions';
import { ALL_WORKERS, computeDemographicMix, findResidence } from './residences';
import { computeMean } from './statistics';

export const MAX_COMPARED_NEIGHBOURHOODS = 3;
const MAX_NAME_LENGTH = 30;

/** The length is counted in code points, so that an emoji is one character. */
export const comparisonFormSchema = yup.object({
  name: yup.string().test('length', '이름을 1~30자로 입력해 주세요', (name = '') => {
    const { length } = [...name.trim()];
    return length >= 1 && length <= MAX_NAME_LENGTH;
  }),
});

/** Maps stored codes to `{code, region, name}`. An obsolete code has a null region and name. */
export function resolveComparedCodes(storedCodes, regionIndex) {
  const resolvedEntries = storedCodes.map((storedCode) => {
    const region = regionIndex.resolveNeighbourhood(storedCode);
    return { code: region?.code ?? storedCode, region };
  });
  const entries = uniqBy(resolvedEntries, 'code');

  function getDistinctName(region) {
    const isRepeated = entries.some(
      (entry) => entry.region !== region && entry.region?.nameKo === region.nameKo,
    );
    return isRepeated
      ? `${omitCityName(regionIndex.getParent(region).nameKo)} ${region.nameKo}`
      : region.nameKo;
  }
  return entries.map((entry) => ({
    ...entry,
    name: entry.region && getDistinctName(entry.region),
  }));
}

/** Includes distances beyond 5 km and skips complexes without coordinates. */
export function computeAverageSubwayDistanceM(matches) {
  return computeMean(matches.map(({ complex }) => complex.nearestSubway?.distanceM));
}

export function computeNeighbourhoodDistanceM(neighbourhood, workplace) {
  return computeDistanceM(getCentroid(neighbourhood), workplace.point);
}

/** Counts are published by statistics region, so a dong has those of its statistics region. */
export function summarizeResidents(neighbourhood, stats) {
  const { statRegionCode } = neighbourhood;
  return {
    workerShare: findResidence(stats, statRegionCode, ALL_WORKERS)?.workerShare ?? null,
    mix: computeDemographicMix(stats, statRegionCode),
  };
}

/**
 * Returns the best of the known `values`, or null when none is better than another.
 *
 * @param {'highest' | 'lowest'} preference
 */
export function findBestValue(values, preference) {
  const distinctValues = new Set(values.filter(Number.isFinite));
  if (distinctValues.size < 2) return null;
  return preference === 'highest' ? Math.max(...distinctValues) : Math.min(...distinctValues);
}
