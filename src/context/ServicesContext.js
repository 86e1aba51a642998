import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useMemo, useState } from 'react';

import { createQueryClient } from '../services/datasetQueries';
import { createDatasetRepository } from '../services/datasetRepository';
import { deleteAllRecords } from '../services/recordStorage';
import { showToast } from '../services/toasts';

/**
 * @typedef {object} Services What an entry point passes to `<App>`.
 * @property {ReturnType<typeof import('../services/apiClient').createApiClient>} apiClient
 * @property {ReturnType<typeof import('../services/deviceFileStore').createDeviceFileStore>} fileStore
 * @property {{track: (name: string, props: object) => void}} analytics
 * @property {(text: string) => Promise<unknown>} shareText
 * @property {import('react').ComponentType<import('../components/map/mapRenderer').MapRendererProps>} MapRenderer
 */

const ServicesContext = createContext(null);

const createDataScope = (services, resetCount) => ({
  resetCount,
  queryClient: createQueryClient(),
  repository: createDatasetRepository(services),
});

/** A reset remounts `children` with a new data scope, so that no state in memory survives it. */
export const ServicesProvider = ({ services, children }) => {
  const [dataScope, setDataScope] = useState(() => createDataScope(services, 0));

  const value = useMemo(() => {
    const { repository, resetCount } = dataScope;

    async function resetLocalData() {
      const results = await Promise.allSettled([deleteAllRecords(), repository.destroyCache()]);
      setDataScope(createDataScope(services, resetCount + 1));
      if (results.some((result) => result.status === 'rejected')) {
        showToast('error', '일부 데이터를 삭제하지 못했습니다', '초기화를 다시 시도해 주세요.');
      }
    }

    return { ...services, repository, resetLocalData };
  }, [dataScope, services]);

  return (
    <ServicesContext value={value}>
      <QueryClientProvider key={dataScope.resetCount} client={dataScope.queryClient}>
        {children}
      </QueryClientProvider>
    </ServicesContext>
  );
};

export const useServices = () => use(ServicesContext);
