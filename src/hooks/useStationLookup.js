import keyBy from 'lodash/keyBy';

import { memoizeByObject } from '../utils/memoize';
import { useDataset } from './useDataset';

const NO_STATIONS = [];

const createStationLookup = memoizeByObject((stations) => {
  const stationById = keyBy(stations, 'id');
  return (nearestSubway) => stationById[nearestSubway?.stationId];
});

/** Returns `getStation(nearestSubway)`, which gives undefined until the stations are loaded. */
export function useStationLookup() {
  const { rows = NO_STATIONS } = useDataset('subway-stations');
  return createStationLookup(rows);
}
