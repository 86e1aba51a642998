import keyBy from 'lodash/keyBy';
import { useMemo } from 'react';

import { useDataset } from './useDataset';

/** Returns `getStation(nearestSubway)`, which gives undefined until the stations are loaded. */
export function useStationLookup() {
  const { rows } = useDataset('subway-stations');

  return useMemo(() => {
    const stationById = keyBy(rows, 'id');
    return (nearestSubway) => stationById[nearestSubway?.stationId];
  }, [rows]);
}
