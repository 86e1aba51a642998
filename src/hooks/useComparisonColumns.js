import { useRegionIndex } from '../context/ReferenceDataContext';
import { useRecord } from '../context/UserRecordsContext';
import { summarizeResidents } from '../domain/comparison';
import { useCompareDraft } from './useCompareDraft';
import { combineStatuses, findOldestRefMonth, usePartitions } from './useDataset';
import { useNeighbourhoodSummaries } from './useNeighbourhoodSummaries';
import { useWorkplaces } from './useWorkplaces';

/**
 * Loads each column of Compare. `purchase`, `jeonse` and each item of `residents` (one for each
 * workplace) are `{status, summary}`. A column whose region is gone is its bare draft entry.
 */
export function useComparisonColumns() {
  const regionIndex = useRegionIndex();
  const budget = useRecord('budget');
  const workplaceCodes = useWorkplaces().map((workplace) => workplace.statRegion.code);
  const draft = useCompareDraft();
  const regions = draft.map(({ region }) => region).filter(Boolean);

  const statsByWorkplaceCode = usePartitions('residence-stats', workplaceCodes);
  const purchase = useNeighbourhoodSummaries(regions, { ...budget, dealType: 'purchase' });
  const jeonse = useNeighbourhoodSummaries(regions, { ...budget, dealType: 'jeonse' });

  const columns = draft.map((entry) => {
    const { region } = entry;
    if (!region) return entry;
    const index = regions.indexOf(region);
    return {
      ...entry,
      statRegion: regionIndex.getStatRegion(region),
      purchase: purchase[index],
      jeonse: jeonse[index],
      residents: workplaceCodes.map((workplaceCode) => {
        const { status, rows } = statsByWorkplaceCode[workplaceCode];
        return { status, summary: rows ? summarizeResidents(region, rows) : null };
      }),
    };
  });

  const priceStates = [...purchase, ...jeonse];
  const residenceStates = Object.values(statsByWorkplaceCode);
  return {
    status: combineStatuses([...priceStates, ...residenceStates]),
    priceMonth: findOldestRefMonth(priceStates),
    residenceMonth: findOldestRefMonth(residenceStates),
    columns,
  };
}
