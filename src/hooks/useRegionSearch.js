import { useMemo } from 'react';

import { useRegionIndex } from '../context/ReferenceDataContext';
import {
  createNeighbourhoodSearchEntries,
  createWorkplaceSearchEntries,
  searchEntries,
} from '../domain/regionSearch';
import { useDataset } from './useDataset';
import { useRanking } from './useRanking';

const SUGGESTION_COUNT = 20;

/** Finds districts and dongs, and stations as soon as their dataset is loaded. */
export function useWorkplaceSearch(queryText) {
  const regionIndex = useRegionIndex();
  const { rows: stations } = useDataset('subway-stations');
  const entries = useMemo(
    () => createWorkplaceSearchEntries(regionIndex, stations ?? []),
    [regionIndex, stations],
  );
  return searchEntries(entries, queryText);
}

/** Finds statistics regions and dongs. A blank query gives the top of Home's ranking. */
export function useNeighbourhoodSearch(queryText) {
  const regionIndex = useRegionIndex();
  const { residences } = useRanking();
  const entries = useMemo(() => createNeighbourhoodSearchEntries(regionIndex), [regionIndex]);
  if (queryText.trim() !== '') return searchEntries(entries, queryText);
  if (residences.length === 0) return entries.slice(0, SUGGESTION_COUNT);

  return residences
    .slice(0, SUGGESTION_COUNT)
    .map(({ region }) => entries.find((entry) => entry.region === region));
}
