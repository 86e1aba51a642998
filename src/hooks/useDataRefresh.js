import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { META_QUERY_KEY } from '../services/datasetQueries';

const hasFailed = (query) => query.state.status === 'error';

/** Checks `/meta` for new versions and retries each failed download that a screen is using. */
export function useDataRefresh() {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData() {
    const options = { cancelRefetch: false };
    setIsRefreshing(true);
    await Promise.all([
      queryClient.refetchQueries({ queryKey: META_QUERY_KEY }, options),
      queryClient.refetchQueries({ type: 'active', predicate: hasFailed }, options),
    ]);
    setIsRefreshing(false);
  }

  return { refreshData, isRefreshing };
}
