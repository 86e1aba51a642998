import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';
import { useRecordStore } from '../context/UserRecordsContext';

/** Returns `track(name, props)`, which does nothing before 확인 or with statistics disabled. */
export function useTrack() {
  const { analytics } = useServices();
  const store = useRecordStore();

  return useCallback(
    (name, props = {}) => {
      const { analyticsEnabled, disclaimerAcceptedAt } = store.getRecord('settings');
      if (analyticsEnabled && disclaimerAcceptedAt !== null) analytics.track(name, props);
    },
    [analytics, store],
  );
}
