import { QueryClient } from '@tanstack/react-query';

export const META_QUERY_KEY = ['meta'];

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        staleTime: Infinity,
        structuralSharing: false,
        networkMode: 'always',
      },
    },
  });
}

/**
 * Displays a cached payload while its replacement downloads. If the download fails, the query
 * has both data and an error, which is the state that the cache banner reports.
 */
const publishCachedPayload = ({ client, queryKey }, payload) => {
  if (client.getQueryData(queryKey) === undefined) client.setQueryData(queryKey, payload);
};

/** Each successful `/meta` request also reloads the datasets that are outdated or missing. */
export function createMetaQuery(repository) {
  return {
    queryKey: META_QUERY_KEY,
    queryFn: async (context) => {
      const meta = await repository.loadMeta((payload) => publishCachedPayload(context, payload));
      context.client.invalidateQueries(
        {
          queryKey: ['datasets'],
          predicate: ({ state }) => !state.data || !repository.isCurrent(state.data),
        },
        { cancelRefetch: false },
      );
      return meta;
    },
  };
}

export function createDatasetQuery(repository, dataset, partitionKey) {
  return {
    queryKey: ['datasets', dataset, partitionKey],
    queryFn: (context) =>
      repository.loadDataset({ dataset, partitionKey }, (payload) =>
        publishCachedPayload(context, payload),
      ),
  };
}
