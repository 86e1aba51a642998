import { useFocusEffect } from '@react-navigation/native';
import { useMemo, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FocusedStatusBar from '../../components/common/FocusedStatusBar';
import ComplexSheet from '../../components/map/ComplexSheet';
import DensityLegend from '../../components/map/DensityLegend';
import FarComplexPanel from '../../components/map/FarComplexPanel';
import FlowPanel from '../../components/map/FlowPanel';
import MapControls from '../../components/map/MapControls';
import { buildOverlay } from '../../components/map/mapStyle';
import RankMarker from '../../components/map/RankMarker';
import RegionSheet from '../../components/map/RegionSheet';
import { useServices } from '../../context/ServicesContext';
import { useMapLayer } from '../../hooks/useMapLayer';
import { useMapSelection } from '../../hooks/useMapSelection';
import { palette, space } from '../../theme';

const INITIAL_BOUNDS = { sw: [126.6, 37.2], ne: [127.3, 37.8] };
const MIN_DONG_ZOOM = 10.5;

const toMarker = (flow) => ({
  id: flow.region.code,
  position: flow.position,
  element: <RankMarker flow={flow} />,
});

const MapScreen = () => {
  const { MapRenderer } = useServices();
  const topInset = useSafeAreaInsets().top;
  const [layerName, setLayerName] = useState('density');
  const [isZoomedIn, setIsZoomedIn] = useState(false);
  const [hasBaseMap, setHasBaseMap] = useState(true);
  const [bottomInset, setBottomInset] = useState(0);
  const [loadAttempt, startLoadAttempt] = useReducer((count) => count + 1, 0);
  useFocusEffect(startLoadAttempt);

  const layer = useMapLayer(layerName, isZoomedIn);
  const selection = useMapSelection(layer);
  const { regionCode, complexId } = selection;
  const featuresBySource = { ...layer.featuresBySource, ...selection.featuresBySource };

  // Keeps the fitted bounds clear of the layer selector and the bottom panel.
  const padding = useMemo(
    () => ({ top: topInset + 96, right: space.page, bottom: 130, left: space.page }),
    [topInset],
  );
  const sheetProps = { onClose: selection.clearSelection, onHeightChange: setBottomInset };

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="dark" />
      <MapRenderer
        overlay={buildOverlay(featuresBySource, hasBaseMap)}
        markers={(layer.flows ?? []).map(toMarker)}
        bounds={layer.bounds ?? INITIAL_BOUNDS}
        padding={padding}
        bottomInset={bottomInset}
        loadAttempt={loadAttempt}
        onBaseMapChange={setHasBaseMap}
        onPress={selection.selectFeature}
        onZoomChange={(zoom) => setIsZoomedIn(zoom >= MIN_DONG_ZOOM)}
      />
      <View style={[styles.statusBarScrim, { height: topInset }]} />
      <MapControls
        layerName={layerName}
        status={layer.status}
        hasBaseMap={hasBaseMap}
        onLayerChange={(nextLayerName) => {
          selection.clearSelection();
          setLayerName(nextLayerName);
        }}
      />
      {!regionCode && !complexId && (
        <View
          style={styles.panel}
          onLayout={({ nativeEvent }) => setBottomInset(nativeEvent.layout.height)}
        >
          {layerName === 'density' && layer.legend && <DensityLegend {...layer.legend} />}
          {layerName === 'farComplexes' && (
            <FarComplexPanel status={layer.status} complexCount={layer.complexCount} />
          )}
          {layerName === 'flow' && layer.status === 'ready' && <FlowPanel flows={layer.flows} />}
        </View>
      )}
      {regionCode && (
        <RegionSheet
          regionCode={regionCode}
          showsResidents={layerName === 'flow'}
          {...sheetProps}
        />
      )}
      {complexId && <ComplexSheet pressedComplexId={complexId} {...sheetProps} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.mapBase, flex: 1 },
  statusBarScrim: {
    backgroundColor: palette.card,
    opacity: 0.7,
    position: 'absolute',
    top: 0,
    width: '100%',
  },
  panel: {
    bottom: 0,
    left: space.page,
    paddingBottom: 12,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: space.page,
  },
});

export default MapScreen;
