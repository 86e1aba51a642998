import groupBy from 'lodash/groupBy';

import { parseQuery, searchWhileComposing } from './hangulSearch';
import { isDong, isStatRegion, omitCityName } from './regions';

const MAX_RESULT_COUNT = 50;
// An interchange that has a different name on another of its lines.
const OTHER_STATION_NAMES = { 총신대입구: ['이수'] };
const SIDO_SUFFIX = /(서울|인천)\s*(?:특별시|광역시|시(?=\s|$))|(경기)도(?=\s|$)/;

function createEntry({ id, region, station = null, name, parentPath }) {
  return {
    id,
    region,
    station,
    name,
    parentPath,
    shortName: omitCityName(name),
    path: `${parentPath} ${name}`,
  };
}

const createRegionEntry = (region, regionIndex) =>
  createEntry({
    id: region.code,
    region,
    name: region.nameKo,
    parentPath: regionIndex.getParentPath(region),
  });

function createStationEntries(stations, regionIndex) {
  return stations.flatMap((station) => {
    const region = regionIndex.resolveRegion(station.dongCode);
    if (!region) return [];
    const parentPath = regionIndex.getPath(region);
    return [station.name, ...(OTHER_STATION_NAMES[station.name] ?? [])].map((name) =>
      createEntry({
        id: `${station.id}/${name}`,
        region,
        station: { ...station, name },
        name: `${name}역`,
        parentPath,
      }),
    );
  });
}

const createRegionEntries = (regionIndex, predicate) =>
  regionIndex.regions.filter(predicate).map((region) => createRegionEntry(region, regionIndex));

/** Entries keep this order among equally good matches: districts, stations, dongs. */
export const createWorkplaceSearchEntries = (regionIndex, stations) => [
  ...createRegionEntries(regionIndex, (region) => region.level === 'sigungu'),
  ...createStationEntries(stations, regionIndex),
  ...createRegionEntries(regionIndex, isDong),
];

export const createNeighbourhoodSearchEntries = (regionIndex) => [
  ...createRegionEntries(regionIndex, isStatRegion),
  ...createRegionEntries(regionIndex, isDong),
];

function rankMatchingEntries(entries, queryText) {
  const shortenedText = queryText.trim().replace(SIDO_SUFFIX, '$1$2');
  const query = parseQuery(shortenedText);
  if (query.isEmpty) return [];

  const words = shortenedText.split(/\s+/).map(parseQuery);
  const lastWord = words[words.length - 1];

  function getMatchRank({ shortName, station }) {
    if (query.isPrefixOf(shortName)) return query.equals(shortName) ? 0 : 1;
    if (lastWord.isPartOf(shortName)) return 2;
    return station ? 4 : 3;
  }

  const matchingEntries = entries.filter(({ path }) => words.every((word) => word.isPartOf(path)));
  // Object.values lists integer keys in ascending order.
  const entriesByRank = Object.values(groupBy(matchingEntries, getMatchRank));
  return entriesByRank.flat().slice(0, MAX_RESULT_COUNT);
}

/** Returns the entries that match `queryText`, best match first. */
export const searchEntries = (entries, queryText) =>
  searchWhileComposing(queryText, (text) => rankMatchingEntries(entries, text));
