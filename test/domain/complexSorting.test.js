import { createComplex } from '../../dev/fixtureRows';
import { sortMatches } from '../../src/domain/complexSorting';
import { createWorkplace } from '../support/records';

const UNLOCATED = { lat: null, lng: null, nearestSubway: null };

test.each(['workplaceDistance', 'subwayDistance'])(
  '%s has nulls last and ties by id',
  (sortOrder) => {
    const matches = [
      { id: 'b', ...UNLOCATED },
      { id: 'd' },
      { id: 'a', ...UNLOCATED },
      { id: 'c' },
    ].map((fields) => ({ complex: createComplex(fields) }));

    const sortedMatches = sortMatches(matches, sortOrder, [createWorkplace('역삼동')]);

    expect(sortedMatches.map(({ complex }) => complex.id)).toEqual(['c', 'd', 'a', 'b']);
  },
);
