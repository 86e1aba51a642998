import max from 'lodash/max';
import { StyleSheet, View } from 'react-native';

import { computeRatio } from '../../domain/statistics';
import { formatShare } from '../../i18n/format';
import { AGE_BAND_LABELS, SEX_LABELS } from '../../i18n/labels';
import { palette, space } from '../../theme';
import ThemedText from '../common/ThemedText';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 70;

const toBars = (shares, labels, color) =>
  shares.map(({ key, share }) => ({ label: labels[key], share, color }));

const DemographicBars = ({ ageBands, sexes }) => {
  const bars = [
    ...toBars(ageBands, AGE_BAND_LABELS, palette.primary),
    ...toBars(sexes, SEX_LABELS, palette.header),
  ];
  const maxShare = max(bars.map((bar) => bar.share));
  const summary = bars.map(({ label, share }) => `${label} ${formatShare(share)}`).join(', ');

  return (
    <View accessible role="img" aria-label={`연령·성별 거주 비율: ${summary}`} style={styles.chart}>
      {bars.map(({ label, share, color }) => (
        <View key={label} style={styles.column}>
          <ThemedText variant="chart" weight="bold" maxFontSizeMultiplier={1} style={styles.value}>
            {formatShare(share)}
          </ThemedText>
          {share !== null && (
            <View
              style={[
                styles.bar,
                { backgroundColor: color, height: computeRatio(share, maxShare) * MAX_BAR_HEIGHT },
              ]}
            />
          )}
          <ThemedText variant="chart" color="secondary" maxFontSizeMultiplier={1}>
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end', flexDirection: 'row', marginHorizontal: -space.cardGap },
  column: { alignItems: 'center', flex: 1, gap: space.tiny },
  value: { fontSize: 11, fontVariant: ['proportional-nums'], textAlign: 'center' },
  bar: { borderRadius: 5, minHeight: MIN_BAR_HEIGHT, width: 24 },
});

export default DemographicBars;
