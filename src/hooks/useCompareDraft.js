import { useMemo } from 'react';

import { useRegionIndex } from '../context/ReferenceDataContext';
import { useRecord, useRecordStore, useSetting } from '../context/UserRecordsContext';
import { MAX_COMPARED_NEIGHBOURHOODS, resolveComparedCodes } from '../domain/comparison';
import { showToast } from '../services/toasts';

/** The compared neighbourhoods in the form that `resolveComparedCodes` returns. */
export function useCompareDraft() {
  const regionIndex = useRegionIndex();
  const compareDraft = useSetting('compareDraft');
  return useMemo(
    () => resolveComparedCodes(compareDraft, regionIndex),
    [compareDraft, regionIndex],
  );
}

/** Renders again only when the neighbourhood with `regionCode` enters or leaves the draft. */
export function useCompareToggle(regionCode, { onAdded } = {}) {
  const regionIndex = useRegionIndex();
  const store = useRecordStore();
  const getCodes = ({ compareDraft }) =>
    resolveComparedCodes(compareDraft, regionIndex).map(({ code }) => code);
  const isCompared = useRecord('settings', (settings) => getCodes(settings).includes(regionCode));

  function toggleCompared() {
    const codes = getCodes(store.getRecord('settings'));
    if (codes.includes(regionCode)) {
      store.mergeRecord('settings', { compareDraft: codes.filter((code) => code !== regionCode) });
    } else if (codes.length === MAX_COMPARED_NEIGHBOURHOODS) {
      showToast('warning', '최대 3개까지 비교할 수 있습니다');
    } else {
      store.mergeRecord('settings', { compareDraft: [...codes, regionCode] });
      onAdded?.();
    }
  }

  return { isCompared, toggleCompared };
}
