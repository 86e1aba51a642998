import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';

import { getCentroid, isDong } from './regions';

/** Seoul, Gyeonggi and Incheon, in display order. */
export const SIDO_CODES = ['1100000000', '4100000000', '2800000000'];

export const createSidoProfile = (sidoCode) => ({
  sidoCode,
  sigunguCode: null,
  dongCode: null,
  station: null,
});

/** Builds the profile for a district or a dong, and optionally a station in that dong. */
export function createWorkplaceProfile({ region, station }, regionIndex) {
  const district = isDong(region) ? regionIndex.getParent(region) : region;
  return {
    sidoCode: district.parentCode,
    sigunguCode: district.code,
    dongCode: isDong(region) ? region.code : null,
    station: station ? pick(station, ['name', 'lat', 'lng']) : null,
  };
}

/**
 * Resolves the codes of a stored profile against the current regions, or returns null.
 * The workplace point is the station, otherwise the dong's centroid, otherwise the district's.
 */
export function resolveWorkplace(profile, regionIndex) {
  const region = regionIndex.resolveRegion(profile.dongCode ?? profile.sigunguCode);
  if (!region || region.level === 'sigungu-group') return null;

  const dong = isDong(region) ? region : null;
  const district = dong ? regionIndex.getParent(dong) : region;
  const pointRegion = region.centroidLat === null ? district : region;
  const { station } = profile;
  const pointName = station ? `${station.name}역` : pointRegion.nameKo;

  return {
    district,
    dong,
    station,
    statRegion: regionIndex.getStatRegion(district),
    point: station ?? getCentroid(pointRegion),
    pointName,
    path: station ? `${regionIndex.getPath(district)} ${pointName}` : regionIndex.getPath(region),
  };
}

/** @param {import('./types').WorkplaceDensity[]} densities */
export function findDongsWithMostWorkers(densities, regionIndex, dongCount) {
  const knownDensities = densities.filter((density) => density.workerCount !== null);
  return orderBy(knownDensities, 'workerCount', 'desc')
    .map((density) => regionIndex.resolveRegion(density.regionCode))
    .filter((region) => region && isDong(region))
    .slice(0, dongCount);
}
