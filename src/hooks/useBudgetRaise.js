import { useRecord, useRecordStore } from '../context/UserRecordsContext';
import { replaceMaxPrice } from '../domain/budget';
import { findSmallestBudgetRaise } from '../domain/budgetFit';
import { useNeighbourhoodSummaries } from './useNeighbourhoodSummaries';

/** The smallest raise of the maximum price that gives a match in `neighbourhoods`, or null. */
export function useBudgetRaise(neighbourhoods) {
  const store = useRecordStore();
  const budget = useRecord('budget');
  const complexLists = useNeighbourhoodSummaries(neighbourhoods, budget)
    .filter(({ summary }) => summary)
    .map(({ summary }) => summary.complexes);
  const raise = findSmallestBudgetRaise(complexLists, budget);

  const applyRaise = () =>
    store.updateRecord('budget', (current) => replaceMaxPrice(current, raise.maxPriceManwon));

  return { raise, applyRaise };
}
