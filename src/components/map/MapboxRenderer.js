import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from '@rnmapbox/maps';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import MapboxSource from './MapboxSource';
import { CAMERA_ANIMATION_MS, ZOOM_RANGE } from './mapRenderer';
import { GREY_STYLE, omitTextLayers } from './mapStyle';

// Android crashes when a map view is constructed with a blank token. The grey style requests nothing.
const PLACEHOLDER_TOKEN = 'pk.unset';
const BASE_MAP_PROPS = { styleURL: StyleURL.Light };
const GREY_MAP_PROPS = { styleJSON: JSON.stringify(GREY_STYLE) };
// Passed with both styles, because Android throws when this prop is removed.
const LABEL_LOCALE = { locale: 'ko' };

/** `setTelemetryEnabled` constructs a map view on Android, so the token must be set first. */
async function configureMapbox(accessToken) {
  await setAccessToken(accessToken || PLACEHOLDER_TOKEN);
  setTelemetryEnabled(false);
}

/** @param {import('./mapRenderer').MapRendererProps & {accessToken?: string}} props */
const MapboxRenderer = ({
  accessToken,
  overlay,
  markers,
  bounds,
  padding,
  bottomInset,
  loadAttempt,
  onPress,
  onZoomChange,
  onBaseMapChange,
}) => {
  const cameraRef = useRef(null);
  const isStyleLoadedRef = useRef(false);
  const [isConfigured, setIsConfigured] = useState(false);
  const [styleErrorAttempt, setStyleErrorAttempt] = useState(null);
  const [loadErrorAttempt, setLoadErrorAttempt] = useState(null);
  const hasStyle = Boolean(accessToken) && styleErrorAttempt !== loadAttempt;
  const hasBaseMap = hasStyle && loadErrorAttempt !== loadAttempt;

  useEffect(() => {
    configureMapbox(accessToken).then(() => setIsConfigured(true));
  }, [accessToken]);

  useEffect(() => {
    onBaseMapChange(hasBaseMap);
  }, [hasBaseMap, onBaseMapChange]);

  // Without a style no overlay is drawn. A later error is a tile or glyphs that failed to load.
  function handleLoadingError() {
    setLoadErrorAttempt(loadAttempt);
    if (!isStyleLoadedRef.current) setStyleErrorAttempt(loadAttempt);
  }

  const zoomToCluster = useCallback((centerCoordinate, zoomLevel) => {
    cameraRef.current.setCamera({
      centerCoordinate,
      zoomLevel,
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }, []);

  const layers = useMemo(
    () => (hasBaseMap ? overlay.layers : omitTextLayers(overlay.layers)),
    [hasBaseMap, overlay.layers],
  );
  const cameraStop = useMemo(
    () => ({
      bounds,
      padding: {
        paddingTop: padding.top,
        paddingRight: padding.right,
        paddingBottom: padding.bottom,
        paddingLeft: padding.left,
      },
    }),
    [bounds, padding],
  );

  if (!isConfigured) return null;

  const ornamentBottom = bottomInset + space.small;
  return (
    <MapView
      {...(hasStyle ? BASE_MAP_PROPS : GREY_MAP_PROPS)}
      attributionPosition={{ bottom: ornamentBottom, right: space.small }}
      localizeLabels={LABEL_LOCALE}
      logoPosition={{ bottom: ornamentBottom, left: space.page }}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      style={styles.map}
      onCameraChanged={({ properties }) => onZoomChange(properties.zoom)}
      onDidFinishLoadingStyle={() => {
        isStyleLoadedRef.current = hasStyle;
      }}
      onMapLoadingError={handleLoadingError}
      onPress={() => onPress(null)}
    >
      <Camera
        ref={cameraRef}
        {...cameraStop}
        animationDuration={CAMERA_ANIMATION_MS}
        defaultSettings={cameraStop}
        maxZoomLevel={ZOOM_RANGE.max}
        minZoomLevel={ZOOM_RANGE.min}
      />
      {Object.entries(overlay.sources).map(([id, source]) => (
        <MapboxSource
          key={id}
          id={id}
          {...source}
          layers={layers}
          onClusterPress={zoomToCluster}
          onFeaturePress={onPress}
        />
      ))}
      {markers.map(({ id, position, element }) => (
        <MarkerView key={id} allowOverlap coordinate={position} pointerEvents="none">
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});

export default MapboxRenderer;
