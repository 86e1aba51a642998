import { parseQuery, searchWhileComposing } from './hangulSearch';

export function filterMatchesByName(matches, queryText) {
  return searchWhileComposing(queryText, (text) => {
    const query = parseQuery(text);
    return query.isEmpty ? matches : matches.filter(({ complex }) => query.isPartOf(complex.name));
  });
}
