import { useMemo } from 'react';

import { useRegionIndex } from '../context/ReferenceDataContext';
import { useSetting } from '../context/UserRecordsContext';
import { buildCommuteFlow } from '../domain/commuteFlow';
import { buildChoropleth } from '../domain/density';
import { buildFarComplexFeatures } from '../domain/farComplexes';
import { createBoundaryFeatures } from '../domain/geoJson';
import { RANKS_PER_PAGE } from '../domain/residences';
import { combineStatuses, useDataset } from './useDataset';
import { useRanking } from './useRanking';
import { useWorkplaces } from './useWorkplaces';

function useDensityLayer(isActive, districtBoundaries, isZoomedIn) {
  const needsDongs = isActive && isZoomedIn;
  const densities = useDataset('workplace-density', { enabled: isActive });
  const dongBoundaries = useDataset('dong-boundaries', { enabled: needsDongs });
  const isByDong = needsDongs && dongBoundaries.status === 'ready';
  const boundaries = isByDong ? dongBoundaries.rows : districtBoundaries;

  const choropleth = useMemo(
    () =>
      isActive && boundaries && densities.rows ? buildChoropleth(boundaries, densities.rows) : null,
    [boundaries, densities.rows, isActive],
  );
  return {
    status: combineStatuses(needsDongs ? [densities, dongBoundaries] : [densities]),
    featuresBySource: { density: choropleth?.features },
    legend: choropleth && {
      classBreaks: choropleth.classBreaks,
      isByDong,
      refMonth: densities.refMonth,
    },
  };
}

function useFarComplexLayer(isActive) {
  const thresholdM = useSetting('farThresholdM');
  const { status, rows } = useDataset('complex-points', { enabled: isActive });

  const complexes = useMemo(
    () => (isActive && rows ? buildFarComplexFeatures(rows, thresholdM) : null),
    [isActive, rows, thresholdM],
  );
  return {
    status,
    featuresBySource: { complexes },
    complexPoints: rows,
    complexCount: complexes?.features.length,
  };
}

function useFlowLayer(isActive, districtBoundaries) {
  const regionIndex = useRegionIndex();
  const [workplace] = useWorkplaces();
  const { status, residences } = useRanking();

  const { flows, features, bounds } = useMemo(
    () => buildCommuteFlow(workplace, isActive ? residences.slice(0, RANKS_PER_PAGE) : []),
    [isActive, residences, workplace],
  );
  const residenceFeatures = useMemo(() => {
    const isResidence = ({ regionCode }) =>
      flows.some(({ region }) => region === regionIndex.resolveNeighbourhood(regionCode));
    return createBoundaryFeatures((districtBoundaries ?? []).filter(isResidence));
  }, [districtBoundaries, flows, regionIndex]);

  return {
    status,
    featuresBySource: { flows: features, residences: residenceFeatures },
    flows,
    bounds: flows.length > 0 ? bounds : null,
  };
}

/**
 * Loads and builds the active layer only. Each feature collection keeps its identity until its
 * inputs change, because the renderer serialises every collection that it has not seen.
 *
 * @param {'density' | 'farComplexes' | 'flow'} layerName
 */
export function useMapLayer(layerName, isZoomedIn) {
  const districts = useDataset('sigungu-boundaries');
  const districtFeatures = useMemo(
    () => districts.rows && createBoundaryFeatures(districts.rows),
    [districts.rows],
  );
  const layers = {
    density: useDensityLayer(layerName === 'density', districts.rows, isZoomedIn),
    farComplexes: useFarComplexLayer(layerName === 'farComplexes'),
    flow: useFlowLayer(layerName === 'flow', districts.rows),
  };
  const layer = layers[layerName];

  return {
    ...layer,
    status: combineStatuses([districts, layer]),
    featuresBySource: {
      districts: districtFeatures,
      districtOutlines: districtFeatures,
      ...layer.featuresBySource,
    },
  };
}
