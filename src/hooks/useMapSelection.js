import { useCallback, useMemo, useState } from 'react';

import { createFeatureCollection } from '../domain/geoJson';

/** The pressed region or complex, and the features that highlight it. */
export function useMapSelection({ districts, density }) {
  const [pressedFeature, selectFeature] = useState(null);
  const clearSelection = useCallback(() => selectFeature(null), []);
  const regionCode = pressedFeature?.properties.regionCode;
  const complexId = pressedFeature?.properties.complexId;

  const featuresBySource = useMemo(() => {
    if (complexId) return { selectedComplex: createFeatureCollection([pressedFeature]) };

    // A renderer clips a pressed polygon to its tile, so the outline comes from the source data.
    const outline = [districts, density]
      .flatMap((collection) => collection?.features ?? [])
      .find((feature) => feature.properties.regionCode === regionCode);
    return { selectedRegion: outline && createFeatureCollection([outline]) };
  }, [complexId, density, districts, pressedFeature, regionCode]);

  return { regionCode, complexId, featuresBySource, selectFeature, clearSelection };
}
