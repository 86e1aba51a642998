import { useCallback, useMemo, useState } from 'react';

import { createFeature, createFeatureCollection, createPoint } from '../domain/geoJson';

/** The pressed region or complex of `layer`, and the features that highlight it. */
export function useMapSelection(layer) {
  const { complexPoints } = layer;
  const { districts, density } = layer.featuresBySource;
  const [{ regionCode, complexPoint }, setSelection] = useState({});

  const clearSelection = useCallback(() => setSelection({}), []);
  const selectFeature = useCallback(
    (feature) =>
      setSelection({
        regionCode: feature?.properties.regionCode,
        complexPoint: complexPoints?.[feature?.properties.index],
      }),
    [complexPoints],
  );

  const featuresBySource = useMemo(() => {
    if (complexPoint) {
      return {
        selectedComplex: createFeatureCollection([createFeature(createPoint(complexPoint))]),
      };
    }

    // A renderer clips a pressed polygon to its tile, so the outline comes from the source data.
    const outline = [districts, density]
      .flatMap((collection) => collection?.features ?? [])
      .find((feature) => feature.properties.regionCode === regionCode);
    return { selectedRegion: outline && createFeatureCollection([outline]) };
  }, [complexPoint, density, districts, regionCode]);

  return {
    regionCode,
    complexId: complexPoint?.id,
    featuresBySource,
    selectFeature,
    clearSelection,
  };
}
