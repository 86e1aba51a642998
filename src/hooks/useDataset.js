import { useQueries, useQuery } from '@tanstack/react-query';
import min from 'lodash/min';
import uniq from 'lodash/uniq';
import zipObject from 'lodash/zipObject';

import { useServices } from '../context/ServicesContext';
import { createDatasetQuery } from '../services/datasetQueries';

/**
 * @typedef {object} DatasetState
 * @property {'loading' | 'ready' | 'failed'} status An outdated payload counts as ready.
 * @property {object[] | undefined} rows
 * @property {string | undefined} refMonth
 */

/** @returns {DatasetState} */
export function toDatasetState({ data, isError }) {
  if (data) return { status: 'ready', rows: data.rows, refMonth: data.refMonth };
  return { status: isError ? 'failed' : 'loading' };
}

/** Ready when all of `states` are, and failed as soon as one is. */
export function combineStatuses(states) {
  if (states.some((state) => state.status === 'failed')) return 'failed';
  return states.every((state) => state.status === 'ready') ? 'ready' : 'loading';
}

export const findOldestRefMonth = (states) => min(states.map((state) => state.refMonth));

export function useDataset(dataset, { partitionKey = null, enabled = true } = {}) {
  const { repository } = useServices();
  return toDatasetState(
    useQuery({ ...createDatasetQuery(repository, dataset, partitionKey), enabled }),
  );
}

/** @returns {Record<string, DatasetState>} The state of each partition, by its key. */
export function usePartitions(dataset, partitionKeys) {
  const { repository } = useServices();
  const uniqueKeys = uniq(partitionKeys);
  const results = useQueries({
    queries: uniqueKeys.map((key) => createDatasetQuery(repository, dataset, key)),
  });
  return zipObject(uniqueKeys, results.map(toDatasetState));
}
