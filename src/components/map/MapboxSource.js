import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import camelCase from 'lodash/camelCase';
import mapKeys from 'lodash/mapKeys';
import { memo, useRef } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { findPressedFeature, HITBOX_SIZE_BY_SOURCE } from './mapRenderer';

// The Android module reads a hitbox in physical pixels.
const HITBOX_SCALE = Platform.OS === 'android' ? PixelRatio.get() : 1;
const LAYER_COMPONENTS = {
  circle: CircleLayer,
  fill: FillLayer,
  line: LineLayer,
  symbol: SymbolLayer,
};

function renderLayer({ id, type, filter, layout, paint }) {
  const Layer = LAYER_COMPONENTS[type];
  const style = mapKeys({ ...layout, ...paint }, (value, propertyName) => camelCase(propertyName));
  return <Layer key={id} id={id} filter={filter} style={style} />;
}

/** Renders one style-spec source, with those of `layers` that draw it. */
const MapboxSource = ({
  id,
  data,
  cluster,
  clusterRadius,
  clusterMaxZoom,
  layers,
  onFeaturePress,
  onClusterPress,
}) => {
  const sourceRef = useRef(null);
  const hitboxSize = HITBOX_SIZE_BY_SOURCE[id];

  async function handlePress({ features, coordinates }) {
    const feature = findPressedFeature(features, [coordinates.longitude, coordinates.latitude]);
    if (feature.properties.cluster) {
      const zoom = await sourceRef.current.getClusterExpansionZoom(feature);
      onClusterPress(feature.geometry.coordinates, zoom);
    } else {
      onFeaturePress(feature);
    }
  }

  const pressProps = hitboxSize && {
    hitbox: { width: hitboxSize * HITBOX_SCALE, height: hitboxSize * HITBOX_SCALE },
    onPress: handlePress,
  };

  return (
    <ShapeSource
      ref={sourceRef}
      id={id}
      shape={data}
      cluster={cluster}
      clusterRadius={clusterRadius}
      clusterMaxZoomLevel={clusterMaxZoom}
      {...pressProps}
    >
      {layers.filter((layer) => layer.source === id).map(renderLayer)}
    </ShapeSource>
  );
};

// ShapeSource serialises its whole shape on each render, so every prop must be stable.
export default memo(MapboxSource);
