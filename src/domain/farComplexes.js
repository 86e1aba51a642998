import { createFeature, createFeatureCollection, createPoint } from './geoJson';

/**
 * Returns a point feature for each complex that is more than `thresholdM` from a station.
 *
 * @param {import('./types').ComplexPoint[]} complexPoints
 */
export function buildFarComplexFeatures(complexPoints, thresholdM) {
  return createFeatureCollection(
    complexPoints
      .filter((point) => point.subwayDistanceM > thresholdM)
      .map((point) => createFeature(createPoint(point), { complexId: point.id })),
  );
}
