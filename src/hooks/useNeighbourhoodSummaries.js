import { summarizeNeighbourhood } from '../domain/neighbourhoods';
import { usePartitions } from './useDataset';

/**
 * Returns `{status, refMonth, summary}` for each neighbourhood. A summary keeps its identity until
 * its partition or the budget changes, so a memoised row does not render again for other rows.
 */
export function useNeighbourhoodSummaries(neighbourhoods, budget) {
  const partitionByCode = usePartitions(
    `${budget.dealType}-complexes`,
    neighbourhoods.map((neighbourhood) => neighbourhood.statRegionCode),
  );

  return neighbourhoods.map((neighbourhood) => {
    const { status, rows, refMonth } = partitionByCode[neighbourhood.statRegionCode];
    return {
      status,
      refMonth,
      summary: rows ? summarizeNeighbourhood(neighbourhood, rows, budget) : null,
    };
  });
}
