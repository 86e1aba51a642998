export const createFeature = (geometry, properties = {}) => ({
  type: 'Feature',
  geometry,
  properties,
});

export const createFeatureCollection = (features) => ({ type: 'FeatureCollection', features });

export const toPosition = ({ lat, lng }) => [lng, lat];

export const createPoint = ({ lat, lng }) => ({ type: 'Point', coordinates: [lng, lat] });

/** @param {import('./types').RegionBoundary[]} boundaries */
export const createBoundaryFeatures = (boundaries) =>
  createFeatureCollection(
    boundaries.map(({ regionCode, boundary }) => createFeature(boundary, { regionCode })),
  );

/** Returns the `{sw, ne}` corners of the box that contains `positions`, plus `marginDegrees`. */
export function computeBounds(positions, marginDegrees) {
  const lngs = positions.map(([lng]) => lng);
  const lats = positions.map(([, lat]) => lat);
  return {
    sw: [Math.min(...lngs) - marginDegrees, Math.min(...lats) - marginDegrees],
    ne: [Math.max(...lngs) + marginDegrees, Math.max(...lats) + marginDegrees],
  };
}
