import { validate } from '@mapbox/mapbox-gl-style-spec';
import sortedUniq from 'lodash/sortedUniq';

import { buildGreyStyle } from '../../dev/greyStyle';
import { buildOverlay, GREY_STYLE } from '../../src/components/map/mapStyle';

const GLYPHS = 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf';

test.each([
  ['the grey base', GREY_STYLE],
  ['the grey base with the overlay, without glyphs', buildGreyStyle(buildOverlay({}, false))],
  ['the overlay on a base map', { version: 8, glyphs: GLYPHS, ...buildOverlay({}, true) }],
])("%s passes Mapbox's validator", (title, style) => {
  expect(validate(style)).toEqual([]);
});

test('the layers of each source are adjacent, so both renderers draw them in the same order', () => {
  const { sources, layers } = buildOverlay({}, true);

  expect(sortedUniq(layers.map((layer) => layer.source))).toEqual(Object.keys(sources));
});
