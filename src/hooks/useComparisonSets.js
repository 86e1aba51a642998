import { randomUUID } from 'expo-crypto';

import { useRecord, useRecordStore } from '../context/UserRecordsContext';
import { showToast } from '../services/toasts';
import { useTrack } from './useTrack';

/** The saved comparison sets, newest first. */
export function useComparisonSets() {
  const store = useRecordStore();
  const track = useTrack();
  const comparisonSets = useRecord('comparisonSets');

  async function saveComparisonSet(name, regionCodes) {
    const set = { id: randomUUID(), name, regionCodes, createdAt: new Date().toISOString() };
    const isSaved = await store.updateRecord('comparisonSets', (current) => [set, ...current]);
    if (!isSaved) return;
    showToast('info', '비교를 저장했습니다');
    track('compare_saved');
  }

  function openComparisonSet(set) {
    store.mergeRecord('settings', { compareDraft: set.regionCodes });
  }

  function deleteComparisonSet(set) {
    store.updateRecord('comparisonSets', (current) => current.filter(({ id }) => id !== set.id));
  }

  return { comparisonSets, saveComparisonSet, openComparisonSet, deleteComparisonSet };
}
