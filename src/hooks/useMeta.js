import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { createMetaQuery } from '../services/datasetQueries';
import { toDatasetState } from './useDataset';

/** Loads `/meta` on demand, also before the disclaimer is accepted. */
export function useMeta() {
  const { repository } = useServices();
  return toDatasetState(useQuery(createMetaQuery(repository)));
}
