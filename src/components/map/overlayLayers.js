import { palette, sequentialScale } from '../../theme';

/** A cluster of at least `minCount` complexes. Each colour has a 4.5:1 contrast with `textColor`. */
export const CLUSTER_CLASSES = [
  { minCount: 2, radius: 12, color: sequentialScale[1], textColor: palette.heading },
  { minCount: 10, radius: 15, color: sequentialScale[2], textColor: palette.heading },
  { minCount: 100, radius: 18, color: sequentialScale[3], textColor: palette.inverse },
  { minCount: 1000, radius: 22, color: sequentialScale[4], textColor: palette.inverse },
];

function createClusterExpression(propertyName) {
  const [first, ...others] = CLUSTER_CLASSES;
  const stops = others.flatMap((item) => [item.minCount, item[propertyName]]);
  return ['step', ['get', 'point_count'], first[propertyName], ...stops];
}

const createKindFilter = (kind) => ['==', ['get', 'kind'], kind];

const CLUSTER_FILTER = ['has', 'point_count'];
const DENSITY_COLOR = [
  'step',
  ['get', 'densityClass'],
  palette.mapMissing,
  ...sequentialScale.flatMap((color, densityClass) => [densityClass, color]),
];
const HIGHLIGHTED_POINT_PAINT = {
  'circle-color': palette.accent,
  'circle-radius': 8,
  'circle-stroke-color': palette.header,
  'circle-stroke-width': 3,
};

/** Style-spec layers from bottom to top. The layers of one source must be adjacent. */
const createOverlayLayers = (densityOpacity) => [
  {
    id: 'district-fill',
    source: 'districts',
    type: 'fill',
    paint: { 'fill-color': palette.card, 'fill-opacity': 0.3 },
  },
  {
    id: 'density-fill',
    source: 'density',
    type: 'fill',
    paint: {
      'fill-color': DENSITY_COLOR,
      'fill-opacity': densityOpacity,
    },
  },
  {
    id: 'density-outline',
    source: 'density',
    type: 'line',
    paint: { 'line-color': palette.card, 'line-width': 0.8 },
  },
  {
    id: 'residence-fill',
    source: 'residences',
    type: 'fill',
    paint: { 'fill-color': sequentialScale[1], 'fill-opacity': 0.5 },
  },
  {
    id: 'district-outline',
    source: 'districtOutlines',
    type: 'line',
    paint: {
      'line-color': palette.mapOutline,
      'line-width': ['interpolate', ['linear'], ['zoom'], 8, 0.5, 12, 1.6],
    },
  },
  {
    id: 'selected-region-outline',
    source: 'selectedRegion',
    type: 'line',
    layout: { 'line-join': 'round' },
    paint: { 'line-color': palette.accent, 'line-width': 3.5 },
  },
  {
    id: 'flow-arc',
    source: 'flows',
    type: 'line',
    filter: createKindFilter('arc'),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': palette.primary, 'line-opacity': 0.8, 'line-width': ['get', 'width'] },
  },
  {
    id: 'flow-ring',
    source: 'flows',
    type: 'circle',
    filter: createKindFilter('ring'),
    paint: {
      'circle-color': palette.card,
      'circle-radius': 13,
      'circle-stroke-color': palette.primary,
      'circle-stroke-width': ['get', 'width'],
    },
  },
  {
    id: 'workplace-point',
    source: 'flows',
    type: 'circle',
    filter: createKindFilter('workplace'),
    paint: HIGHLIGHTED_POINT_PAINT,
  },
  {
    id: 'complex-point',
    source: 'complexes',
    type: 'circle',
    filter: ['!', CLUSTER_FILTER],
    paint: {
      'circle-color': palette.card,
      'circle-radius': 4,
      'circle-stroke-color': palette.primary,
      'circle-stroke-width': 3,
    },
  },
  {
    id: 'complex-cluster',
    source: 'complexes',
    type: 'circle',
    filter: CLUSTER_FILTER,
    paint: {
      'circle-color': createClusterExpression('color'),
      'circle-radius': createClusterExpression('radius'),
      'circle-stroke-color': palette.card,
      'circle-stroke-width': 2,
    },
  },
  {
    id: 'complex-cluster-count',
    source: 'complexes',
    type: 'symbol',
    filter: CLUSTER_FILTER,
    layout: {
      'text-allow-overlap': true,
      'text-field': ['to-string', ['get', 'point_count']],
      'text-size': 12,
    },
    paint: { 'text-color': createClusterExpression('textColor') },
  },
  {
    id: 'selected-complex-point',
    source: 'selectedComplex',
    type: 'circle',
    paint: HIGHLIGHTED_POINT_PAINT,
  },
];

/** The choropleth lets the base map's roads and labels show through. */
export const TRANSLUCENT_LAYERS = createOverlayLayers(0.65);
export const OPAQUE_LAYERS = createOverlayLayers(1);
