import { buildCommuteFlow } from '../../src/domain/commuteFlow';
import { buildChoropleth, MISSING_DENSITY_CLASS } from '../../src/domain/density';
import { createWorkplace, getRegion } from '../support/records';

describe('the choropleth', () => {
  function classifyDensities(densities) {
    const rows = densities.map((perKm2, index) => ({ regionCode: String(index), perKm2 }));
    const { features } = buildChoropleth(rows, rows).features;
    return features.map(({ properties }) => properties.densityClass);
  }

  test('has five classes of equal size', () => {
    expect(classifyDensities([10_000, 1, 100, 10, 1000])).toEqual([4, 0, 2, 1, 3]);
  });

  test('separates a missing density from the lowest class', () => {
    expect(classifyDensities([null, 0, 100])).toEqual([MISSING_DENSITY_CLASS, 0, 4]);
  });
});

describe('the commute flow', () => {
  const { features, bounds } = buildCommuteFlow(createWorkplace('역삼동'), [
    { rank: 1, region: getRegion('강남구'), workerCount: 900 },
    { rank: 2, region: getRegion('관악구'), workerCount: 300 },
    { rank: null, region: getRegion('송파구'), workerCount: null },
  ]);
  const [ring, arc] = features.features;

  test('has a ring for the own region and an arc for each other ranked region', () => {
    expect(features.features.map(({ properties }) => properties.kind)).toEqual([
      'ring',
      'arc',
      'workplace',
    ]);
  });

  test('has widths proportional to the worker count', () => {
    expect(ring.properties.width / arc.properties.width).toBeCloseTo(3);
  });

  test("draws an arc from the workplace to the region's centroid", () => {
    const { coordinates } = arc.geometry;

    expect([coordinates.at(0), coordinates.at(-1)]).toEqual([
      [127.039, 37.5],
      [126.945, 37.467],
    ]);
  });

  test('has bounds that contain the whole arc', () => {
    const isInBounds = (position) =>
      position.every((value, axis) => value > bounds.sw[axis] && value < bounds.ne[axis]);

    expect(arc.geometry.coordinates.every(isInBounds)).toBe(true);
  });
});
