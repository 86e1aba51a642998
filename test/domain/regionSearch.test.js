import { createFixtureDatasets } from '../../dev/fixtureDatasets';
import {
  createNeighbourhoodSearchEntries,
  createWorkplaceSearchEntries,
  searchEntries,
} from '../../src/domain/regionSearch';
import { regionIndex } from '../support/records';

const workplaceEntries = createWorkplaceSearchEntries(
  regionIndex,
  createFixtureDatasets()['subway-stations'],
);

const searchPaths = (queryText, entries = workplaceEntries) =>
  searchEntries(entries, queryText).map(({ parentPath, name }) => `${parentPath} ${name}`);

test.each([
  ['강나', '서울 강남구'],
  ['강니', '서울 강남구'],
  ['서ㅊㆍ', '서울 서초구'],
  ['강남ㄱ', '서울 강남구'],
  ['ㄱㄴㄱ', '서울 강남구'],
  [' 강 남 구 ', '서울 강남구'],
  ['강남구'.normalize('NFD'), '서울 강남구'],
  ['ㅇㅅㄷ', '서울 강남구 역삼동'],
  ['고', '서울 관악구'],
  ['섳', '서울 서초구'],
  ['엯', '서울 강남구 역삼동'],
  ['분당', '경기 성남시 분당구'],
  ['성남시분당구', '경기 성남시 분당구'],
  ['은평 신사', '서울 은평구 신사동'],
  ['서울특별시 관악구', '서울 관악구'],
  ['경기도 분당', '경기 성남시 분당구'],
  ['강남역', '서울 강남구 역삼동 강남역'],
])('the first result for %p is %s', (queryText, expected) => {
  expect(searchPaths(queryText)[0]).toBe(expected);
});

test.each(['', '  ', '해운대', '.*', '('])('%p has no result', (queryText) => {
  expect(searchPaths(queryText)).toEqual([]);
});

test('총신대입구 is also found as 이수', () => {
  const station = { id: '총신대입구', name: '총신대입구', dongCode: '1162010100' };

  const [entry] = searchEntries(createWorkplaceSearchEntries(regionIndex, [station]), '이수역');

  expect(entry.station).toEqual({ ...station, name: '이수' });
});

test('a workplace is a district of a group, not the group', () => {
  expect(searchPaths('화성시')).not.toContain('경기 화성시');
});

test('a neighbourhood is a group or a dong, not a district of the group', () => {
  expect(searchPaths('화성시', createNeighbourhoodSearchEntries(regionIndex))).toEqual([
    '경기 화성시',
    '경기 화성시 동탄구 여울동',
  ]);
});
