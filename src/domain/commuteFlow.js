import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import {
  computeBounds,
  createFeature,
  createFeatureCollection,
  createPoint,
  toPosition,
} from './geoJson';
import { getCentroid } from './regions';

const MAX_LINE_WIDTH = 9;
const ARC_SEGMENT_COUNT = 32;
const ARC_CURVATURE = 0.2;
const BOUNDS_MARGIN_DEGREES = 0.015;

/** A quadratic Bézier curve whose control point lies to the left of the straight line. */
function computeArc([startX, startY], [endX, endY]) {
  const controlX = (startX + endX) / 2 - (endY - startY) * ARC_CURVATURE;
  const controlY = (startY + endY) / 2 + (endX - startX) * ARC_CURVATURE;

  return range(ARC_SEGMENT_COUNT + 1).map((index) => {
    const t = index / ARC_SEGMENT_COUNT;
    const interpolate = (start, control, end) =>
      (1 - t) ** 2 * start + 2 * (1 - t) * t * control + t ** 2 * end;
    return [interpolate(startX, controlX, endX), interpolate(startY, controlY, endY)];
  });
}

/**
 * Builds an arc from the workplace to each of `residences`, with a width proportional to its
 * worker count. Residence in the workplace's own region is a ring around the workplace.
 */
export function buildCommuteFlow(workplace, residences) {
  const origin = toPosition(workplace.point);
  const drawnResidences = residences.filter(
    ({ rank, region }) => rank !== null && region.centroidLat !== null,
  );
  const maxWorkerCount = maxBy(drawnResidences, 'workerCount')?.workerCount;

  const flows = drawnResidences.map(({ rank, region, workerCount }) => {
    const isRing = region.code === workplace.statRegion.code;
    const position = isRing ? origin : toPosition(getCentroid(region));
    const width = (workerCount / maxWorkerCount) * MAX_LINE_WIDTH;
    return { rank, region, isRing, position, width, arc: computeArc(origin, position) };
  });
  const flowFeatures = flows.map(({ isRing, width, arc }) =>
    isRing
      ? createFeature(createPoint(workplace.point), { kind: 'ring', width })
      : createFeature({ type: 'LineString', coordinates: arc }, { kind: 'arc', width }),
  );
  const workplaceFeature = createFeature(createPoint(workplace.point), { kind: 'workplace' });

  return {
    flows,
    features: createFeatureCollection([...flowFeatures, workplaceFeature]),
    bounds: computeBounds([origin, ...flows.flatMap((flow) => flow.arc)], BOUNDS_MARGIN_DEGREES),
  };
}
