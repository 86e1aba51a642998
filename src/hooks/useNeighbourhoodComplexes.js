import { useMemo } from 'react';

import { useRegionIndex } from '../context/ReferenceDataContext';
import { useRecord } from '../context/UserRecordsContext';
import { filterMatchesByName } from '../domain/complexSearch';
import { sortMatches } from '../domain/complexSorting';
import { useNeighbourhoodSummaries } from './useNeighbourhoodSummaries';
import { useWorkplaces } from './useWorkplaces';

/** Neighbourhood Detail's list, with the summaries of `neighbourhood` and its statistics region. */
export function useNeighbourhoodComplexes(neighbourhood, { sortOrder, queryText }) {
  const budget = useRecord('budget');
  const workplaces = useWorkplaces();
  const statRegion = useRegionIndex().getStatRegion(neighbourhood);
  const [{ status, refMonth, summary }, { summary: statRegionSummary }] = useNeighbourhoodSummaries(
    [neighbourhood, statRegion],
    budget,
  );

  const sortedMatches = useMemo(
    () => (summary ? sortMatches(summary.matches, sortOrder, workplaces) : []),
    [sortOrder, summary, workplaces],
  );
  const matches = useMemo(
    () => filterMatchesByName(sortedMatches, queryText),
    [queryText, sortedMatches],
  );
  return { status, refMonth, summary, statRegionSummary, matches };
}
