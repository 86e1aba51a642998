import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecordStore, useSetting } from '../../context/UserRecordsContext';
import { FAR_THRESHOLD_M } from '../../domain/distance';
import { formatDistance } from '../../i18n/format';
import { palette, sizes } from '../../theme';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';

const { min, max, step } = FAR_THRESHOLD_M;

/** The threshold is stored when the thumb is released, because the map then rebuilds its layer. */
const FarThresholdSlider = () => {
  const store = useRecordStore();
  const thresholdM = useSetting('farThresholdM');
  const [draggedValue, setDraggedValue] = useState(null);

  function saveThreshold(farThresholdM) {
    setDraggedValue(null);
    store.mergeRecord('settings', { farThresholdM });
  }

  return (
    <View>
      <Row isSpread>
        <ThemedText weight="bold">역에서 먼 단지 기준</ThemedText>
        <ThemedText weight="bold" color="primary">
          {formatDistance(draggedValue ?? thresholdM)}
        </ThemedText>
      </Row>
      <Row gap={0} style={styles.controls}>
        <IconButton
          icon="remove-circle-outline"
          label={`기준 거리 줄이기, 현재 ${formatDistance(thresholdM)}`}
          color="secondary"
          disabled={thresholdM <= min}
          onPress={() => saveThreshold(thresholdM - step)}
        />
        {/* A screen reader never releases the thumb, so it gets the two buttons instead. */}
        <Slider
          testID="far-threshold-slider"
          accessibilityElementsHidden
          importantForAccessibility="no-hide-descendants"
          maximumTrackTintColor={palette.outline}
          maximumValue={max}
          minimumTrackTintColor={palette.primary}
          minimumValue={min}
          step={step}
          style={styles.slider}
          thumbTintColor={palette.primary}
          value={thresholdM}
          onSlidingComplete={(value) => saveThreshold(Math.round(value))}
          onValueChange={(value) => setDraggedValue(value === thresholdM ? null : value)}
        />
        <IconButton
          icon="add-circle-outline"
          label={`기준 거리 늘리기, 현재 ${formatDistance(thresholdM)}`}
          color="secondary"
          disabled={thresholdM >= max}
          onPress={() => saveThreshold(thresholdM + step)}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { marginBottom: -8, marginHorizontal: -10 },
  slider: { flex: 1, height: sizes.touchTarget },
});

export default FarThresholdSlider;
