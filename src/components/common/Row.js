import { StyleSheet, View } from 'react-native';

import { space } from '../../theme';

/** Lays its children out horizontally, centred on the cross axis. */
const Row = ({ gap = space.small, isSpread = false, wraps = false, style, ...props }) => (
  <View
    style={[styles.row, { columnGap: gap }, isSpread && styles.spread, wraps && styles.wrap, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

export default Row;
