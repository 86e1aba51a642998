import { StyleSheet, View } from 'react-native';

import { joinParts } from '../../i18n/format';
import { palette, radii, space } from '../../theme';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';
import AgeMixBar from './AgeMixBar';

const ComparisonCell = ({ cell, columnName }) => (
  <View
    accessible={!cell.ageBands && !cell.isLoading}
    aria-label={joinParts(columnName, cell.text, cell.note, cell.isBest && '가장 유리')}
    style={[styles.cell, cell.isBest && styles.best]}
  >
    {cell.ageBands && <AgeMixBar ageBands={cell.ageBands} />}
    {cell.isLoading ? (
      <Skeleton width="70%" height={22} />
    ) : (
      <ThemedText
        variant={cell.ageBands ? 'caption' : 'detail'}
        weight="bold"
        color={cell.isBest ? 'primary' : 'heading'}
        style={styles.text}
      >
        {cell.text}
      </ThemedText>
    )}
    {cell.note && (
      <ThemedText variant="caption" color="secondary" style={styles.note}>
        {cell.note}
      </ThemedText>
    )}
  </View>
);

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderRadius: radii.small, flex: 1, paddingVertical: space.tiny },
  best: { backgroundColor: palette.primaryTint },
  text: { textAlign: 'center' },
  note: { paddingHorizontal: space.tiny, textAlign: 'center' },
});

export default ComparisonCell;
