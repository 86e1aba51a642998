import { useMemo } from 'react';

import { useRegionIndex } from '../context/ReferenceDataContext';
import { useRecord } from '../context/UserRecordsContext';
import { rankResidences } from '../domain/residences';
import { useDataset } from './useDataset';
import { useWorkplaces } from './useWorkplaces';

/** The residence statistics of the user's own workplace. */
export function useResidenceStats() {
  const [workplace] = useWorkplaces();
  return useDataset('residence-stats', { partitionKey: workplace.statRegion.code });
}

/** Every ranked residence for Home's age band and sex, each with its `region`. */
export function useRanking() {
  const regionIndex = useRegionIndex();
  const { ageBand, sex } = useRecord('homeFilter');
  const { status, rows, refMonth } = useResidenceStats();

  const residences = useMemo(
    () =>
      rankResidences(rows ?? [], { ageBand, sex })
        .map((row) => ({ ...row, region: regionIndex.resolveNeighbourhood(row.residenceCode) }))
        .filter((residence) => residence.region !== null),
    [ageBand, regionIndex, rows, sex],
  );
  return { status, refMonth, residences };
}
