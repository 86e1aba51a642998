import { FIXTURE_REGIONS } from '../../dev/fixtureRegions';
import { createRegionIndex, getCentroid } from '../../src/domain/regions';
import { takeDongsInPartitions } from '../../src/domain/sharedCommute';
import { resolveWorkplace } from '../../src/domain/workplace';
import { createProfile, getRegion, regionIndex } from '../support/records';

const STATION = { name: '강남', lat: 37.498, lng: 127.028 };

test.each([
  ['the district centroid', createProfile('강남구'), getCentroid(getRegion('강남구'))],
  ['the dong centroid', createProfile('역삼동'), getCentroid(getRegion('역삼동'))],
  ['the station', createProfile('역삼동', STATION), STATION],
])('the workplace point can be %s', (title, profile, expected) => {
  expect(resolveWorkplace(profile, regionIndex).point).toEqual(expected);
});

test("a dong without a centroid uses its district's", () => {
  const regions = FIXTURE_REGIONS.map((region) =>
    region.nameKo === '역삼동' ? { ...region, centroidLat: null, centroidLng: null } : region,
  );

  const workplace = resolveWorkplace(createProfile('역삼동'), createRegionIndex(regions));

  expect(workplace.point).toEqual(getCentroid(getRegion('강남구')));
});

test('a district that was split does not resolve', () => {
  const profile = { ...createProfile('화성시 동탄구'), sigunguCode: getRegion('화성시').code };

  expect(resolveWorkplace(profile, regionIndex)).toBeNull();
});

test('the nearest dongs end before the first dong that needs a further partition', () => {
  const dongs = [...'abacb'].map((statRegionCode) => ({ statRegionCode }));

  expect(takeDongsInPartitions(dongs, 2)).toEqual(dongs.slice(0, 3));
});
