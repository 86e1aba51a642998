import { create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export const getDatasetPath = (dataset, partitionKey) =>
  partitionKey ? `/datasets/${dataset}/${partitionKey}` : `/datasets/${dataset}`;

/** Responses stay text, so that the cache stores them without serialising them again. */
export function createApiClient(baseUrl) {
  const httpClient = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'text',
    // A reset cannot clear the system's HTTP cache, whose paths would reveal the workplace.
    headers: { 'Cache-Control': 'no-store' },
  });
  const fetchText = async (path, params) => (await httpClient.get(path, { params })).data;

  return {
    fetchMeta: () => fetchText('/meta'),
    fetchDataset: ({ dataset, partitionKey, version }) =>
      fetchText(getDatasetPath(dataset, partitionKey), { version }),
    postEvent: (event) => httpClient.post('/events', event),
  };
}
