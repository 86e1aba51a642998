import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import { formatCompactPrice, formatShortDate } from '../../i18n/format';
import { FONT_FAMILY, fontVariants, palette } from '../../theme';
import { buildCirclesPath, CHART_HEIGHT } from './priceChartLayout';

const DENSE_POINT_COUNT = 150;

const PriceChartDrawing = ({ layout, width, selectedPoint }) => {
  const { left, right, points, priceTicks, monthTicks, budgetBand } = layout;
  const radius = points.length > DENSE_POINT_COUNT ? 2.5 : 4;

  return (
    <Svg width={width} height={CHART_HEIGHT} style={styles.drawing}>
      {budgetBand && (
        <Rect
          x={left}
          width={right - left}
          {...budgetBand}
          fill={palette.budgetBand}
          fillOpacity={0.6}
        />
      )}
      <G fill={palette.secondary} fontFamily={FONT_FAMILY} fontSize={fontVariants.chart.fontSize}>
        {priceTicks.map(({ priceManwon, y }) => (
          <Fragment key={priceManwon}>
            <Line x1={left} x2={right} y1={y} y2={y} stroke={palette.outline} />
            <Text x={left - 8} y={y + 4} textAnchor="end">
              {formatCompactPrice(priceManwon)}
            </Text>
          </Fragment>
        ))}
        {monthTicks.map(({ month, x }) => (
          <Text key={month} x={x} y={CHART_HEIGHT - 4} textAnchor="middle">
            {formatShortDate(month)}
          </Text>
        ))}
      </G>
      <Path
        d={buildCirclesPath(points, radius)}
        fill={palette.primary}
        fillOpacity={0.45}
        stroke={palette.primary}
        strokeOpacity={0.6}
      />
      {selectedPoint && (
        <Circle
          cx={selectedPoint.x}
          cy={selectedPoint.y}
          r={6}
          fill={palette.accent}
          stroke={palette.header}
          strokeWidth={2.5}
        />
      )}
    </Svg>
  );
};

const styles = StyleSheet.create({
  // The parent receives every press, so that its coordinates are relative to the chart.
  drawing: { pointerEvents: 'none' },
});

export default PriceChartDrawing;
