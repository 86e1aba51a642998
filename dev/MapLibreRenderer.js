import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';

import {
  CAMERA_ANIMATION_MS,
  findPressedFeature,
  HITBOX_SIZE_BY_SOURCE,
  ZOOM_RANGE,
} from '../src/components/map/mapRenderer';
import { omitTextLayers } from '../src/components/map/mapStyle';
import { buildGreyStyle } from './greyStyle';

/** As on a phone, the topmost source with a feature in its hitbox receives the press. */
function queryPressedFeature(map, { point, lngLat }) {
  for (const [sourceId, hitboxSize] of Object.entries(HITBOX_SIZE_BY_SOURCE).reverse()) {
    const radius = hitboxSize / 2;
    const features = map
      .queryRenderedFeatures([
        [point.x - radius, point.y - radius],
        [point.x + radius, point.y + radius],
      ])
      .filter((feature) => feature.source === sourceId);
    if (features.length > 0) return findPressedFeature(features, lngLat.toArray());
  }
  return null;
}

async function zoomToCluster(map, { source, properties, geometry }) {
  const zoom = await map.getSource(source).getClusterExpansionZoom(properties.cluster_id);
  map.easeTo({ center: geometry.coordinates, zoom, duration: CAMERA_ANIMATION_MS });
}

const SourceData = ({ map, id, data }) => {
  useEffect(() => {
    map.getSource(id).setData(data);
  }, [data, id, map]);
  return null;
};

const MapMarker = ({ map, position, children }) => {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new Marker({ element }).setLngLat(position).addTo(map);
    return () => marker.remove();
  }, [element, map, position]);
  return createPortal(children, element);
};

/**
 * Draws the overlay on the grey style. The preview loads no tiles.
 *
 * @param {import('../src/components/map/mapRenderer').MapRendererProps} props
 */
const MapLibreRenderer = (props) => {
  const { overlay, markers, bounds, padding, onPress, onZoomChange, onBaseMapChange } = props;
  const containerRef = useRef(null);
  const [loadedMap, setLoadedMap] = useState(null);
  const [isIdle, setIsIdle] = useState(false);

  const handleZoom = useEffectEvent(({ target }) => onZoomChange(target.getZoom()));
  const handleClick = useEffectEvent((event) => {
    const feature = queryPressedFeature(event.target, event);
    if (feature?.properties.cluster) zoomToCluster(event.target, feature);
    else onPress(feature && feature.toJSON());
  });
  const createMap = useEffectEvent(
    () =>
      new MapLibreMap({
        container: containerRef.current,
        style: buildGreyStyle(overlay),
        bounds: [bounds.sw, bounds.ne],
        fitBoundsOptions: { padding },
        minZoom: ZOOM_RANGE.min,
        maxZoom: ZOOM_RANGE.max,
        attributionControl: false,
        dragRotate: false,
      }),
  );

  useEffect(() => {
    const map = createMap();
    map.on('load', () => setLoadedMap(map));
    map.on('render', () => setIsIdle(false));
    map.on('idle', () => setIsIdle(true));
    map.on('zoom', (event) => handleZoom(event));
    map.on('click', (event) => handleClick(event));
    onBaseMapChange(false);
    return () => map.remove();
  }, [onBaseMapChange]);

  useEffect(() => {
    for (const { id, paint } of omitTextLayers(overlay.layers)) {
      for (const [name, value] of Object.entries(paint))
        loadedMap?.setPaintProperty(id, name, value);
    }
  }, [loadedMap, overlay.layers]);

  useEffect(() => {
    loadedMap?.fitBounds([bounds.sw, bounds.ne], { padding, duration: CAMERA_ANIMATION_MS });
  }, [bounds, loadedMap, padding]);

  return (
    <div ref={containerRef} data-testid="map" aria-busy={!isIdle} style={{ flex: 1, zIndex: 0 }}>
      {loadedMap &&
        Object.entries(overlay.sources).map(([id, { data }]) => (
          <SourceData key={id} map={loadedMap} id={id} data={data} />
        ))}
      {loadedMap &&
        markers.map(({ id, position, element }) => (
          <MapMarker key={id} map={loadedMap} position={position}>
            {element}
          </MapMarker>
        ))}
    </div>
  );
};

export default MapLibreRenderer;
