import { computeLongestWorkplaceDistanceM } from './distance';

const SORT_VALUE_GETTERS = {
  price: (match) => match.medianPriceManwon,
  workplaceDistance: (match, workplaces) =>
    computeLongestWorkplaceDistanceM(match.complex, workplaces),
  subwayDistance: (match) => match.complex.nearestSubway?.distanceM,
};

export const SORT_ORDERS = Object.keys(SORT_VALUE_GETTERS);

function compareSortEntries(left, right) {
  if (left.sortValue !== right.sortValue) return left.sortValue - right.sortValue;
  return left.match.complex.id < right.match.complex.id ? -1 : 1;
}

/** Sorts in ascending order, with missing values last and ties by id. */
export function sortMatches(matches, sortOrder, workplaces) {
  const getSortValue = SORT_VALUE_GETTERS[sortOrder];
  return matches
    .map((match) => ({ match, sortValue: getSortValue(match, workplaces) ?? Infinity }))
    .sort(compareSortEntries)
    .map(({ match }) => match);
}
