import { createFeature, createFeatureCollection, createPoint } from './geoJson';

/**
 * Returns a point feature for each complex that is more than `thresholdM` from a station.
 * A feature has its index in `complexPoints`, which the renderer serialises faster than an id.
 *
 * @param {import('./types').ComplexPoint[]} complexPoints
 */
export function buildFarComplexFeatures(complexPoints, thresholdM) {
  const features = [];
  complexPoints.forEach((point, index) => {
    if (point.subwayDistanceM > thresholdM) {
      features.push(createFeature(createPoint(point), { index }));
    }
  });
  return createFeatureCollection(features);
}
