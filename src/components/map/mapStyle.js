import uniq from 'lodash/uniq';

import { createFeatureCollection } from '../../domain/geoJson';
import { palette } from '../../theme';
import { OPAQUE_LAYERS, TRANSLUCENT_LAYERS } from './overlayLayers';

const NO_FEATURES = createFeatureCollection([]);
const SOURCE_IDS = uniq(OPAQUE_LAYERS.map((layer) => layer.source));
const OPTIONS_BY_SOURCE = { complexes: { cluster: true, clusterRadius: 46, clusterMaxZoom: 14 } };

/** Replaces the base map when there is no token, no network or no style. */
export const GREY_STYLE = {
  version: 8,
  sources: {},
  layers: [
    { id: 'background', type: 'background', paint: { 'background-color': palette.mapBase } },
  ],
};

/**
 * Every source and layer is always present, and a source without features draws nothing.
 * A native layer that is added later would be drawn above all the others.
 */
export function buildOverlay(featuresBySource, hasBaseMap) {
  const createSource = (sourceId) => ({
    type: 'geojson',
    data: featuresBySource[sourceId] ?? NO_FEATURES,
    ...OPTIONS_BY_SOURCE[sourceId],
  });

  return {
    sources: Object.fromEntries(SOURCE_IDS.map((sourceId) => [sourceId, createSource(sourceId)])),
    layers: hasBaseMap ? TRANSLUCENT_LAYERS : OPAQUE_LAYERS,
  };
}

/** Text layers download glyphs, and one that fails can hide its whole source. */
export const omitTextLayers = (layers) => layers.filter((layer) => layer.type !== 'symbol');
