import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

/** 서울특별시, 경기도 and 인천광역시 are known by their first two syllables. */
export const getSidoShortName = (sido) => sido.nameKo.slice(0, 2);

/** The name without its city: 분당구 for 성남시 분당구. */
export const omitCityName = (name) => name.split(' ').pop();

export const getCentroid = (region) => ({ lat: region.centroidLat, lng: region.centroidLng });

export const isDong = (region) => region.level === 'dong';

export const isStatRegion = (region) => region.code === region.statRegionCode;

/** @param {import('./types').Region[]} regions */
export function createRegionIndex(regions) {
  const regionByCode = new Map(regions.map((region) => [region.code, region]));
  const regionsByParentCode = groupBy(regions, 'parentCode');
  const dongsByStatRegionCode = groupBy(regions.filter(isDong), 'statRegionCode');

  const getParent = (region) => regionByCode.get(region.parentCode);
  const getStatRegion = (region) => regionByCode.get(region.statRegionCode);

  /** Returns the region with `code`, otherwise every region that succeeded it. */
  function findCurrentRegions(code) {
    return regionByCode.has(code)
      ? [regionByCode.get(code)]
      : regions.filter((region) => region.formerCodes.includes(code));
  }

  /** Resolves a current or former code. Returns null if the region was removed or split. */
  function resolveRegion(code) {
    const currentRegions = findCurrentRegions(code);
    return currentRegions.length === 1 ? currentRegions[0] : null;
  }

  /** Resolves `code` to a dong or a statistics region; a district in a group gives the group. */
  function resolveNeighbourhood(code) {
    const region = resolveRegion(code);
    if (!region) return null;
    return isDong(region) ? region : (getStatRegion(region) ?? null);
  }

  /** For example 서울 강남구 역삼동. */
  function getPath(region) {
    if (region.level === 'sido') return getSidoShortName(region);
    return `${getPath(getParent(region))} ${region.nameKo}`;
  }

  /** Returns the districts of a province or the dongs of a district, by name. */
  function getChildren(parentCode) {
    const children = regionsByParentCode[parentCode] ?? [];
    return sortBy(
      children.filter((region) => region.level !== 'sigungu-group'),
      'nameKo',
    );
  }

  return {
    regions,
    findCurrentRegions,
    getChildren,
    getDongs: (statRegion) => dongsByStatRegionCode[statRegion.code] ?? [],
    getParent,
    getParentPath: (region) => getPath(getParent(region)),
    getPath,
    getStatRegion,
    resolveNeighbourhood,
    resolveRegion,
  };
}
