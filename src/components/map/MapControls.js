import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { elevations, palette, radii, space } from '../../theme';
import Card from '../common/Card';
import SegmentedControl from '../common/SegmentedControl';
import ThemedText from '../common/ThemedText';
import DataBanners from '../data/DataBanners';
import RetryCard from '../data/RetryCard';

const LAYER_OPTIONS = [
  { value: 'density', label: '직장 밀집도' },
  { value: 'farComplexes', label: '역에서 먼 단지' },
  { value: 'flow', label: '통근 흐름' },
];

/** The layer selector and the status messages that float at the top of the map. */
const MapControls = ({ layerName, status, hasBaseMap, onLayerChange }) => (
  <View style={[styles.controls, { top: useSafeAreaInsets().top + space.small }]}>
    <SegmentedControl
      label="지도 종류"
      appearance="onMap"
      options={LAYER_OPTIONS}
      value={layerName}
      style={elevations.floating}
      onChange={onLayerChange}
    />
    <View style={styles.banners}>
      <DataBanners />
    </View>
    {!hasBaseMap && (
      <Card style={styles.pill}>
        <ThemedText variant="caption" color="secondary">
          배경 지도를 불러오지 못해 데이터만 표시합니다
        </ThemedText>
      </Card>
    )}
    {status === 'loading' && (
      <Card style={styles.pill}>
        <ActivityIndicator color={palette.primary} />
        <ThemedText variant="caption" color="body">
          지도 데이터를 불러오는 중
        </ThemedText>
      </Card>
    )}
    {status === 'failed' && <RetryCard message="지도 데이터를 불러오지 못했습니다" />}
  </View>
);

const styles = StyleSheet.create({
  controls: {
    gap: space.tiny,
    left: space.page,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: space.page,
  },
  banners: { borderRadius: radii.small, overflow: 'hidden' },
  pill: {
    alignItems: 'center',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.small,
    maxWidth: '100%',
    paddingHorizontal: space.cardGap,
    paddingVertical: space.tiny,
  },
});

export default MapControls;
