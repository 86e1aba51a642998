import { parseQuery } from './hangulSearch';

export function filterMatchesByName(matches, queryText) {
  const query = parseQuery(queryText);
  return query.isEmpty ? matches : matches.filter(({ complex }) => query.isPartOf(complex.name));
}
