import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { computeRatio } from './statistics';

export const AGE_BANDS = ['20', '30', '40', '50', '60+'];
export const SEXES = ['M', 'F'];
export const ALL_WORKERS = { ageBand: 'all', sex: 'all' };
export const RANKS_PER_PAGE = 10;

const filterByDemographic = (stats, { ageBand, sex }) =>
  stats.filter((stat) => stat.ageBand === ageBand && stat.sex === sex);

/**
 * Ranks every residence of one workplace. Rows without a count come last, with a null rank.
 *
 * @param {import('./types').ResidenceStat[]} stats
 */
export function rankResidences(stats, demographic) {
  const [countedStats, uncountedStats] = partition(
    filterByDemographic(stats, demographic),
    (stat) => stat.workerCount !== null,
  );
  const totalWorkerCount = sumBy(countedStats, 'workerCount');
  const orderedStats = [
    ...orderBy(countedStats, ['workerCount', 'residenceCode'], ['desc', 'asc']),
    ...sortBy(uncountedStats, 'residenceCode'),
  ];

  return orderedStats.map(({ residenceCode, workerCount }, index) => ({
    residenceCode,
    rank: workerCount === null ? null : index + 1,
    workerCount,
    workerShare: computeRatio(workerCount, totalWorkerCount),
  }));
}

/** Returns the ranking's row for `residenceCode`, or undefined if the statistics lack it. */
export function findResidence(stats, residenceCode, demographic) {
  return rankResidences(stats, demographic).find((row) => row.residenceCode === residenceCode);
}

function mapDemographics(computeShare) {
  return {
    ageBands: AGE_BANDS.map((ageBand) => ({
      key: ageBand,
      share: computeShare({ ageBand, sex: 'all' }),
    })),
    sexes: SEXES.map((sex) => ({ key: sex, share: computeShare({ ageBand: 'all', sex }) })),
  };
}

/** For each band: its workers who live in `residenceCode` ÷ its workers in the capital area. */
export function computeDemographicShares(stats, residenceCode) {
  return mapDemographics(
    (demographic) => findResidence(stats, residenceCode, demographic)?.workerShare ?? null,
  );
}

/** For each band: its workers who live in `residenceCode` ÷ all workers who live there. */
export function computeDemographicMix(stats, residenceCode) {
  const residenceStats = stats.filter((stat) => stat.residenceCode === residenceCode);
  const getWorkerCount = (demographic) =>
    filterByDemographic(residenceStats, demographic)[0]?.workerCount;

  return mapDemographics((demographic) =>
    computeRatio(getWorkerCount(demographic), getWorkerCount(ALL_WORKERS)),
  );
}
