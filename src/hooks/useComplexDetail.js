import { useMemo, useState } from 'react';

import { useRecord } from '../context/UserRecordsContext';
import { summarizeComplexDetail } from '../domain/complexDetail';
import { listComplexDistances } from '../i18n/complexText';
import { describeComplexMedian } from '../i18n/priceText';
import { useStationLookup } from './useStationLookup';
import { useWorkplaces } from './useWorkplaces';

/** Starts with the budget's deal type and area range, or with `initialSizeM2`, as list rows do. */
export function useComplexDetail({ complex, refMonth, initialSizeM2 = null }) {
  const budget = useRecord('budget');
  const workplaces = useWorkplaces();
  const getStation = useStationLookup();
  const [selectedDealType, setDealType] = useState(null);
  const dealType = selectedDealType ?? budget.dealType;
  const [areaKey, setAreaKey] = useState(initialSizeM2);
  const summary = useMemo(
    () => summarizeComplexDetail(complex.transactions, { refMonth, budget, dealType, areaKey }),
    [areaKey, budget, complex, dealType, refMonth],
  );

  return {
    ...summary,
    dealType,
    distances: listComplexDistances(complex, workplaces, getStation),
    medianLabel: describeComplexMedian(
      { ...budget, ...summary.areaRange, dealType },
      summary.price,
    ),
    priceRange: budget.priceRanges[dealType],
    setAreaKey,
    setDealType,
  };
}
