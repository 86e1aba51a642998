import { useQuery } from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import some from 'lodash/some';
import { createContext, use, useMemo } from 'react';

import { createRegionIndex } from '../domain/regions';
import { createDatasetQuery, createMetaQuery } from '../services/datasetQueries';
import { useServices } from './ServicesContext';
import { useSetting } from './UserRecordsContext';

const ReferenceDataContext = createContext(null);
const RegionIndexContext = createContext(null);

/** Loads what every screen needs, `/meta` and the regions, once the disclaimer is accepted. */
export const ReferenceDataProvider = ({ children }) => {
  const { repository } = useServices();
  const isAccepted = useSetting('disclaimerAcceptedAt') !== null;
  const metaQuery = useQuery({ ...createMetaQuery(repository), enabled: isAccepted });
  const metaRows = metaQuery.data?.rows;
  const regionsQuery = useQuery({
    ...createDatasetQuery(repository, 'regions', null),
    enabled: isAccepted && (metaRows !== undefined || metaQuery.errorUpdateCount > 0),
  });
  const regions = regionsQuery.data?.rows;

  const regionIndex = useMemo(() => (regions ? createRegionIndex(regions) : null), [regions]);
  const hasLoadFailed = regionsQuery.isError || metaQuery.isLoadingError;
  const referenceData = useMemo(
    () => ({
      metaByDataset: keyBy(metaRows, 'dataset'),
      isSample: some(metaRows, 'isSample'),
      hasLoadFailed,
    }),
    [metaRows, hasLoadFailed],
  );

  return (
    <ReferenceDataContext value={referenceData}>
      <RegionIndexContext value={regionIndex}>{children}</RegionIndexContext>
    </ReferenceDataContext>
  );
};

export const useReferenceData = () => use(ReferenceDataContext);

/** Null until the regions are loaded; the navigator shows no screen that needs it before then. */
export const useRegionIndex = () => use(RegionIndexContext);
