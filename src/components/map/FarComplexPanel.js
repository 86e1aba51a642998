import { StyleSheet } from 'react-native';

import { useSetting } from '../../context/UserRecordsContext';
import { formatComplexCount, formatDistance } from '../../i18n/format';
import { space } from '../../theme';
import Card from '../common/Card';
import ColorKey from '../common/ColorKey';
import Row from '../common/Row';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import FarThresholdSlider from '../transit/FarThresholdSlider';
import { CLUSTER_CLASSES } from './overlayLayers';

const FarComplexPanel = ({ status, complexCount }) => {
  const thresholdM = useSetting('farThresholdM');

  return (
    <Card style={styles.card}>
      <FarThresholdSlider />
      {status === 'loading' ? (
        <Skeleton width="70%" height={20} />
      ) : (
        <ThemedText variant="detail" color="body">
          역까지 직선 {formatDistance(thresholdM)} 넘는 단지 {formatComplexCount(complexCount)}
        </ThemedText>
      )}
      <Row gap={space.cardGap} wraps>
        {CLUSTER_CLASSES.map(({ minCount, color }) => (
          <ColorKey key={minCount} color={color} label={`${formatComplexCount(minCount)}~`} />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6 },
});

export default FarComplexPanel;
