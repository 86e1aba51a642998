import { createSearchKey, parseQuery } from './hangulSearch';

const searchKeyByComplex = new WeakMap();

function getSearchKey(complex) {
  if (!searchKeyByComplex.has(complex)) {
    searchKeyByComplex.set(complex, createSearchKey(complex.name));
  }
  return searchKeyByComplex.get(complex);
}

export function filterMatchesByName(matches, queryText) {
  const query = parseQuery(queryText);
  if (query.isEmpty) return matches;
  return matches.filter(({ complex }) => query.isPartOf(getSearchKey(complex)));
}
