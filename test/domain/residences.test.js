import { createResidenceStat } from '../../dev/fixtureRows';
import {
  ALL_WORKERS,
  computeDemographicMix,
  computeDemographicShares,
  rankResidences,
} from '../../src/domain/residences';

const rankCounts = (countByCode) =>
  rankResidences(
    Object.entries(countByCode).map(([code, count]) => createResidenceStat(code, count)),
    ALL_WORKERS,
  );

test('ties are broken by region code', () => {
  expect(rankCounts({ c: 5, b: 9, a: 5 }).map((row) => row.residenceCode)).toEqual(['b', 'a', 'c']);
});

test('a null count comes last, without a rank or a share', () => {
  expect(rankCounts({ a: null, b: 3 })).toEqual([
    { residenceCode: 'b', rank: 1, workerCount: 3, workerShare: 1 },
    { residenceCode: 'a', rank: null, workerCount: null, workerShare: null },
  ]);
});

describe('for 10 workers in their 20s among 100 residents, of 40 in their 20s overall', () => {
  const stats = [
    createResidenceStat('here', 100),
    createResidenceStat('here', 10, { ageBand: '20' }),
    createResidenceStat('elsewhere', 30, { ageBand: '20' }),
  ];

  test('the share of the band is 25%', () => {
    expect(computeDemographicShares(stats, 'here').ageBands[0]).toEqual({ key: '20', share: 0.25 });
  });

  test('the mix has 10% of that band', () => {
    expect(computeDemographicMix(stats, 'here').ageBands[0]).toEqual({ key: '20', share: 0.1 });
  });

  test.each([computeDemographicShares, computeDemographicMix])('%p is null for 60+', (compute) => {
    expect(compute(stats, 'here').ageBands[4]).toEqual({ key: '60+', share: null });
  });
});
