import takeWhile from 'lodash/takeWhile';
import uniqBy from 'lodash/uniqBy';
import { useMemo, useState } from 'react';

import { useRegionIndex } from '../context/ReferenceDataContext';
import { useRecord } from '../context/UserRecordsContext';
import { RANKS_PER_PAGE } from '../domain/residences';
import { sortDongsByLongestDistance, takeDongsInPartitions } from '../domain/sharedCommute';
import { findOldestRefMonth } from './useDataset';
import { useNeighbourhoodSummaries } from './useNeighbourhoodSummaries';
import { useRanking } from './useRanking';
import { useWorkplaces } from './useWorkplaces';

const PARTITIONS_PER_PAGE = 10;

const isLoading = (row) => row.status === 'loading';

/** A row whose partition is not loaded stays listed, because its matches are unknown. */
const mayHaveMatches = (row) => row.summary === null || row.summary.matches.length > 0;

/** Counts the requested pages of `list`, and starts again at one for a new list or deal type. */
function usePageCount(list) {
  const dealType = useRecord('budget', (budget) => budget.dealType);
  const [paging, setPaging] = useState({ list, dealType, pageCount: 1 });
  const pageCount = paging.list === list && paging.dealType === dealType ? paging.pageCount : 1;
  return { pageCount, loadNextPage: () => setPaging({ list, dealType, pageCount: pageCount + 1 }) };
}

function useRowsWithSummaries(rows) {
  const budget = useRecord('budget');
  const neighbourhoods = rows.map((row) => row.region);
  const summaries = useNeighbourhoodSummaries(neighbourhoods, budget);
  return {
    neighbourhoods,
    rows: rows.map((row, index) => ({ ...row, ...summaries[index] })),
    priceMonth: findOldestRefMonth(summaries),
    isPageLoading: summaries.some(isLoading),
  };
}

/** The top ten ranks. With 예산 맞는 곳만, further pages load and rows without a match are hidden. */
export function useRankingRows() {
  const isBudgetOnly = useRecord('homeFilter', (filter) => filter.isBudgetOnly);
  const { status, refMonth, residences } = useRanking();
  const { pageCount, loadNextPage } = usePageCount(residences);
  const rankCount = (isBudgetOnly ? pageCount : 1) * RANKS_PER_PAGE;
  const page = useRowsWithSummaries(residences.slice(0, rankCount));

  return {
    ...page,
    status,
    rows: isBudgetOnly ? page.rows.filter(mayHaveMatches) : page.rows,
    residenceMonth: refMonth,
    topWorkerShare: residences[0]?.workerShare ?? null,
    hasNextPage: isBudgetOnly && rankCount < residences.length,
    loadNextPage,
  };
}

/** The dongs with a complex in budget, by the longer of the two workplace distances. */
export function useSharedCommuteRows() {
  const { regions } = useRegionIndex();
  const workplaces = useWorkplaces();
  const dongs = useMemo(
    () => sortDongsByLongestDistance(regions, workplaces),
    [regions, workplaces],
  );
  const { pageCount, loadNextPage } = usePageCount(dongs);
  const nearestDongs = takeDongsInPartitions(dongs, pageCount * PARTITIONS_PER_PAGE);
  const page = useRowsWithSummaries(nearestDongs.map((region) => ({ region })));

  // Listing only the settled prefix keeps rows from moving as later partitions arrive.
  const settledRows = takeWhile(page.rows, (row) => !isLoading(row)).filter(mayHaveMatches);
  return {
    ...page,
    // One retry row stands for all the dongs of a failed partition.
    rows: uniqBy(settledRows, ({ region, summary }) =>
      summary ? region.code : region.statRegionCode,
    ),
    hasNextPage: nearestDongs.length < dongs.length,
    loadNextPage,
  };
}
