import { StyleSheet, View } from 'react-native';

import { formatWholePercent } from '../../i18n/format';
import { AGE_BAND_LABELS } from '../../i18n/labels';
import { ageBandColors, radii } from '../../theme';

const AgeMixBar = ({ ageBands }) => {
  const knownBands = ageBands.filter(({ share }) => share !== null);
  const summary = knownBands
    .map(({ key, share }) => `${AGE_BAND_LABELS[key]} ${formatWholePercent(share)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={summary} style={styles.bar}>
      {knownBands.map(({ key, share }) => (
        <View key={key} style={{ backgroundColor: ageBandColors[key], flex: share }} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 1,
    height: 10,
    marginVertical: 4,
    overflow: 'hidden',
    width: '86%',
  },
});

export default AgeMixBar;
