import '@rnmapbox/maps/setup-jest';

import { MapView, ShapeSource, StyleURL, SymbolLayer } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, View } from 'react-native';

import MapboxRenderer from '../../src/components/map/MapboxRenderer';
import { buildOverlay, GREY_STYLE } from '../../src/components/map/mapStyle';
import { createFeature, createPoint } from '../../src/domain/geoJson';

const { setAccessToken, setTelemetryEnabled } = NativeModules.RNMBXModule;
const mockSetCamera = jest.fn();

// Both native modules export these event types, but the library's mock omits them.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapLoadingError: 'maploadingerror',
});

// Camera commands need a native view, so the camera is the one part that is not the library's.
jest.mock('@rnmapbox/maps', () => ({
  ...jest.requireActual('@rnmapbox/maps'),
  Camera: ({ ref }) => {
    require('react').useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
    return null;
  },
}));

const createProps = (overrides) => ({
  accessToken: 'pk.test',
  overlay: buildOverlay({}, true),
  markers: [],
  bounds: { sw: [126, 37], ne: [128, 38] },
  padding: { top: 1, right: 2, bottom: 3, left: 4 },
  bottomInset: 100,
  loadAttempt: 1,
  onPress: jest.fn(),
  onZoomChange: jest.fn(),
  onBaseMapChange: jest.fn(),
  ...overrides,
});

const getMapView = () => screen.UNSAFE_getByType(MapView);
const getSources = () => screen.UNSAFE_getAllByType(ShapeSource);
const fireMapCallback = (name, event) => act(async () => getMapView().props[name](event));
const createMarker = (lng, properties) => createFeature(createPoint({ lat: 37, lng }), properties);

async function renderMap(overrides) {
  const props = createProps(overrides);
  render(<MapboxRenderer {...props} />);
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  // MapView renders its children after its first layout.
  const layout = { width: 390, height: 700 };
  fireEvent(getMapView().findByType(View), 'layout', { nativeEvent: { layout } });
  return props;
}

function pressComplexes(features) {
  const source = getSources().find(({ props }) => props.id === 'complexes');
  const coordinates = { latitude: 37, longitude: 127 };
  return act(() => source.props.onPress({ features, coordinates }));
}

beforeEach(() => jest.clearAllMocks());

describe('configuration', () => {
  test('neither disables telemetry nor creates a map view until the token is set', () => {
    setAccessToken.mockReturnValueOnce(new Promise(() => {}));

    render(<MapboxRenderer {...createProps()} />);

    expect(setTelemetryEnabled).not.toHaveBeenCalled();
    expect(screen.toJSON()).toBeNull();
  });

  test('disables telemetry once the token is set', async () => {
    await renderMap();

    expect(setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test.each([undefined, ''])(
    'sets a non-blank token when accessToken is %p',
    async (accessToken) => {
      await renderMap({ accessToken });

      expect(setAccessToken).toHaveBeenCalledWith(expect.stringMatching(/^pk\./));
    },
  );

  test('uses a classic style with Korean labels', async () => {
    await renderMap();

    expect(getMapView().props.styleURL).toBe(StyleURL.Light);
    expect(getMapView().props.localizeLabels).toEqual({ locale: 'ko' });
  });

  test('keeps the logo and the attribution above the bottom panel', async () => {
    await renderMap({ bottomInset: 100 });

    expect(getMapView().props.logoPosition.bottom).toBeGreaterThan(100);
    expect(getMapView().props.attributionPosition.bottom).toBeGreaterThan(100);
  });
});

describe.each([
  ['there is no token', () => renderMap({ accessToken: undefined })],
  [
    'the style fails to load',
    async () => {
      const props = await renderMap();
      await fireMapCallback('onMapLoadingError');
      return props;
    },
  ],
])('when %s', (condition, renderFallback) => {
  test('uses the grey style and omits styleURL', async () => {
    await renderFallback();

    expect(JSON.parse(getMapView().props.styleJSON)).toEqual(GREY_STYLE);
    expect(getMapView().props.styleURL).toBeUndefined();
  });

  test('draws every source without text layers', async () => {
    const { overlay } = await renderFallback();

    expect(getSources().map(({ props }) => props.id)).toEqual(Object.keys(overlay.sources));
    expect(screen.UNSAFE_queryAllByType(SymbolLayer).length).toBe(0);
  });

  test('reports the missing base map', async () => {
    const { onBaseMapChange } = await renderFallback();

    expect(onBaseMapChange).toHaveBeenLastCalledWith(false);
  });

  test('keeps localizeLabels, whose removal crashes Android', async () => {
    await renderFallback();

    expect(getMapView().props.localizeLabels).toEqual({ locale: 'ko' });
  });
});

describe('a tile error after the style has loaded', () => {
  let props;

  beforeEach(async () => {
    props = await renderMap();
    await fireMapCallback('onDidFinishLoadingStyle');
    await fireMapCallback('onMapLoadingError');
  });

  test('keeps the style', () => {
    expect(getMapView().props.styleURL).toBe(StyleURL.Light);
  });

  test('is reported', () => {
    expect(props.onBaseMapChange).toHaveBeenLastCalledWith(false);
  });
});

test('a new load attempt retries a style that failed', async () => {
  const props = await renderMap();
  await fireMapCallback('onMapLoadingError');

  screen.rerender(<MapboxRenderer {...props} loadAttempt={2} />);

  expect(getMapView().props.styleURL).toBe(StyleURL.Light);
});

test('a source with unchanged data does not render again', async () => {
  const props = await renderMap();
  const renderSpy = jest.spyOn(ShapeSource.prototype, 'render');

  screen.rerender(<MapboxRenderer {...props} overlay={buildOverlay({}, true)} bottomInset={200} />);

  expect(renderSpy).not.toHaveBeenCalled();
});

test('reports the zoom level', async () => {
  const { onZoomChange } = await renderMap();

  await fireMapCallback('onCameraChanged', { properties: { zoom: 11 } });

  expect(onZoomChange).toHaveBeenCalledWith(11);
});

describe('a press', () => {
  test('on markers reports the nearest', async () => {
    const { onPress } = await renderMap();
    const nearestMarker = createMarker(127.001, { complexId: 'near' });

    await pressComplexes([createMarker(127.002, { complexId: 'far' }), nearestMarker]);

    expect(onPress).toHaveBeenCalledWith(nearestMarker);
  });

  test('on a cluster zooms to its expansion level', async () => {
    jest.spyOn(ShapeSource.prototype, 'getClusterExpansionZoom').mockResolvedValue(12);
    await renderMap();

    await pressComplexes([createMarker(127.001, { cluster: true })]);

    expect(mockSetCamera).toHaveBeenCalledWith(
      expect.objectContaining({ centerCoordinate: [127.001, 37], zoomLevel: 12 }),
    );
  });

  test('outside every feature reports null', async () => {
    const { onPress } = await renderMap();

    await fireMapCallback('onPress');

    expect(onPress).toHaveBeenCalledWith(null);
  });
});
