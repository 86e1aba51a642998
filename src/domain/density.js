import { scaleQuantile } from 'd3-scale';
import keyBy from 'lodash/keyBy';
import range from 'lodash/range';
import sortedLastIndex from 'lodash/sortedLastIndex';

import { createFeature, createFeatureCollection } from './geoJson';

export const MISSING_DENSITY_CLASS = -1;
const CLASS_COUNT = 5;

/** The lower bounds of classes 1 to 4: the quintiles, to two significant digits. */
function computeClassBreaks(densities) {
  if (densities.length === 0) return [];
  const quintiles = scaleQuantile(densities, range(CLASS_COUNT)).quantiles();
  return quintiles.map((quintile) => Math.round(Number(quintile.toPrecision(2))));
}

/**
 * Gives each boundary a `densityClass` from 0 to 4, or MISSING_DENSITY_CLASS without data.
 *
 * @param {import('./types').RegionBoundary[]} boundaries
 * @param {import('./types').WorkplaceDensity[]} densityRows
 */
export function buildChoropleth(boundaries, densityRows) {
  const rowByRegionCode = keyBy(densityRows, 'regionCode');
  const densities = boundaries.map(({ regionCode }) => rowByRegionCode[regionCode]?.perKm2);
  const classBreaks = computeClassBreaks(densities.filter(Number.isFinite));
  const classify = (density) =>
    Number.isFinite(density) ? sortedLastIndex(classBreaks, density) : MISSING_DENSITY_CLASS;

  const features = boundaries.map(({ regionCode, boundary }, index) =>
    createFeature(boundary, { regionCode, densityClass: classify(densities[index]) }),
  );
  return { classBreaks, features: createFeatureCollection(features) };
}
