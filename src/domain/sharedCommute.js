import sortBy from 'lodash/sortBy';

import { computeLongestWorkplaceDistanceM } from './distance';
import { getCentroid, isDong } from './regions';

/** Orders the dongs that have a centroid by their distance to the farthest of `workplaces`. */
export function sortDongsByLongestDistance(regions, workplaces) {
  const dongs = regions.filter((region) => isDong(region) && region.centroidLat !== null);
  return sortBy(dongs, [
    (dong) => computeLongestWorkplaceDistanceM(getCentroid(dong), workplaces),
    'code',
  ]);
}

/** Returns the longest prefix of `dongs` that lies in at most `partitionCount` partitions. */
export function takeDongsInPartitions(dongs, partitionCount) {
  const statRegionCodes = new Set();
  for (const [index, dong] of dongs.entries()) {
    statRegionCodes.add(dong.statRegionCode);
    if (statRegionCodes.size > partitionCount) return dongs.slice(0, index);
  }
  return dongs;
}
