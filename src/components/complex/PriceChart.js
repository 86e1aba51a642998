import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeChart, describeTransaction } from '../../i18n/transactionText';
import { palette, space } from '../../theme';
import ColorKey from '../common/ColorKey';
import Row from '../common/Row';
import ThemedText from '../common/ThemedText';
import PriceChartDrawing from './PriceChartDrawing';
import { CHART_HEIGHT, computeChartLayout, findPressedPoint } from './priceChartLayout';

/** Reported prices over time, as points without a trend line. */
const PriceChart = ({ transactions, refMonth, priceRange }) => {
  const [width, setWidth] = useState(null);
  const [selectedTransaction, setSelectedTransaction] = useState(null);
  const layout = useMemo(
    () =>
      width && transactions.length > 0
        ? computeChartLayout({ transactions, refMonth, priceRange, width })
        : null,
    [priceRange, refMonth, transactions, width],
  );
  const selectedPoint = layout?.points.find((point) => point.transaction === selectedTransaction);
  if (transactions.length === 0) return null;

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={describeChart(transactions)}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          setSelectedTransaction(findPressedPoint(layout.points, nativeEvent)?.transaction)
        }
      >
        {layout && (
          <PriceChartDrawing layout={layout} width={width} selectedPoint={selectedPoint} />
        )}
      </View>
      {selectedPoint ? (
        <ThemedText variant="caption" weight="semibold">
          {describeTransaction(selectedTransaction)}
        </ThemedText>
      ) : (
        <Row isSpread wraps>
          <ThemedText variant="caption" color="secondary">
            점을 누르면 그 거래를 보여 드립니다
          </ThemedText>
          {layout?.budgetBand && <ColorKey color={palette.budgetBand} label="내 예산" />}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: space.small },
  chart: { height: CHART_HEIGHT },
});

export default PriceChart;
