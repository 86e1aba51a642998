const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_DISPLAYED_STOP_DISTANCE_M = 5000;

export const FAR_THRESHOLD_M = { min: 300, max: 3000, step: 100, default: 1000 };

/** Returns the haversine distance in whole metres, or null if a point has no coordinates. */
export function computeDistanceM(from, to) {
  if (from.lat === null || to.lat === null) return null;
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine ** 2 + cosineProduct * longitudeSine ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine)));
}

/** Returns the distance from `point` to the farthest of `workplaces`. */
export function computeLongestWorkplaceDistanceM(point, workplaces) {
  const distancesM = workplaces.map((workplace) => computeDistanceM(point, workplace.point));
  return distancesM.includes(null) ? null : Math.max(...distancesM);
}

/** Returns `nearestStop`, or null if it is missing or too far to be displayed. */
export function getDisplayedStop(nearestStop) {
  return nearestStop && nearestStop.distanceM <= MAX_DISPLAYED_STOP_DISTANCE_M ? nearestStop : null;
}
