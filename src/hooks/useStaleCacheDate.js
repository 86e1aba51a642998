import { notifyManager, useQueryClient } from '@tanstack/react-query';
import min from 'lodash/min';
import { useCallback, useSyncExternalStore } from 'react';

const isStale = ({ state }) => state.status === 'error' && state.data !== undefined;

/** Returns the save time of the oldest displayed payload whose refresh failed, or null. */
export function useStaleCacheDate() {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (listener) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  );

  return useSyncExternalStore(subscribe, () => {
    const staleQueries = queryCache.findAll({ type: 'active', predicate: isStale });
    return min(staleQueries.map((query) => query.state.data.savedAt)) ?? null;
  });
}
