import { StyleSheet, View } from 'react-native';

import { formatDate, formatInteger, formatWorkerCount, joinParts } from '../../i18n/format';
import { palette, sequentialScale, space } from '../../theme';
import Card from '../common/Card';
import ColorKey from '../common/ColorKey';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';

const DensityLegend = ({ classBreaks, isByDong, refMonth }) => {
  const title = joinParts(`${isByDong ? '동' : '시·군·구'}별 ㎢당 직장인`, formatDate(refMonth));
  const summary = `색이 진할수록 많습니다. 구간 경계: ${classBreaks.map(formatWorkerCount).join(', ')}`;

  return (
    <Card style={styles.card}>
      <Row isSpread wraps>
        <ThemedText variant="caption" weight="semibold">
          {title}
        </ThemedText>
        <ColorKey color={palette.mapMissing} label="자료 없음" />
      </Row>
      <View accessible role="img" aria-label={summary}>
        <View style={styles.scale}>
          {sequentialScale.map((color) => (
            <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
          ))}
        </View>
        <View style={styles.breaks}>
          {classBreaks.map((classBreak, index) => (
            <ThemedText key={index} variant="chart" color="secondary" style={styles.breakLabel}>
              {formatInteger(classBreak)}
            </ThemedText>
          ))}
        </View>
      </View>
      <ThemedText variant="caption" color="secondary">
        본사가 전 직원을 신고한 곳은 실제보다 높게 나타납니다.
      </ThemedText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 12 },
  scale: { borderRadius: 4, flexDirection: 'row', overflow: 'hidden' },
  swatch: { flex: 1, height: 10 },
  // Half a swatch of padding centres each label on the boundary between two swatches.
  breaks: { flexDirection: 'row', marginTop: space.tiny, paddingHorizontal: '10%' },
  breakLabel: { flex: 1, textAlign: 'center' },
});

export default DensityLegend;
