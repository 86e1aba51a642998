import { AxiosError } from 'axios';

import { getDatasetPath } from '../src/services/apiClient';

function throwAxiosError(message, code) {
  throw new AxiosError(message, code);
}

function appendInvalidRow(body) {
  const invalidRow = { id: 42 };
  return Array.isArray(body)
    ? [...body, invalidRow]
    : { ...body, rows: [...body.rows, invalidRow] };
}

/** For each kind of fault, the response text in place of `body`, or the error. */
export const FAULTS = {
  offline: () => throwAxiosError('Network Error', AxiosError.ERR_NETWORK),
  timeout: () => throwAxiosError('timeout of 15000ms exceeded', AxiosError.ECONNABORTED),
  serverError: () =>
    throwAxiosError('Request failed with status code 500', AxiosError.ERR_BAD_RESPONSE),
  html: () => '<!doctype html><title>Wi-Fi login</title>',
  truncated: (body) => JSON.stringify(body).slice(0, -10),
  invalidRow: (body) => JSON.stringify(appendInvalidRow(body)),
};

/**
 * The API client's interface, on fixtures. Each entry of `datasets` is an array of rows or, for a
 * partitioned dataset, an object of such arrays by partition key.
 */
export function createFakeApiClient(initialDatasets) {
  const datasets = { ...initialDatasets };
  const versionByDataset = {};
  const requestedPaths = [];
  const postedEvents = [];
  let publicationCount = 0;
  let refMonth = '2026-12';
  let fault = {};

  const createEnvelope = (dataset) => ({
    dataset,
    refMonth,
    version: versionByDataset[dataset] ?? 'initial',
    isSample: true,
  });

  async function respond(path, body) {
    requestedPaths.push(path);
    const { kind, delayMs, waitFor } = path.includes(fault.path ?? '') ? fault : {};
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    await waitFor;
    return kind ? FAULTS[kind](body) : JSON.stringify(body);
  }

  return {
    requestedPaths,
    postedEvents,

    fetchMeta() {
      const source = { sourceLabel: '예시 데이터', fetchedAt: '2027-01-02T00:00:00Z' };
      const rows = Object.keys(datasets).map((name) => ({ ...createEnvelope(name), ...source }));
      return respond('/meta', rows);
    },

    fetchDataset({ dataset, partitionKey }) {
      const rows = partitionKey ? (datasets[dataset][partitionKey] ?? []) : datasets[dataset];
      return respond(getDatasetPath(dataset, partitionKey), { ...createEnvelope(dataset), rows });
    },

    async postEvent(event) {
      await respond('/events', []);
      postedEvents.push(event);
    },

    /**
     * Applies to later requests whose path contains `path`. Without an argument, clears the fault.
     *
     * @param {{kind?: string, delayMs?: number, waitFor?: Promise, path?: string}} [nextFault]
     */
    setFault(nextFault = {}) {
      fault = nextFault;
    },

    /** Replaces datasets and gives them a new version, as an import does. */
    publishDatasets(changedDatasets, nextRefMonth = refMonth) {
      refMonth = nextRefMonth;
      publicationCount += 1;
      Object.assign(datasets, changedDatasets);
      for (const name of Object.keys(changedDatasets)) {
        versionByDataset[name] = `publication-${publicationCount}`;
      }
    },
  };
}
