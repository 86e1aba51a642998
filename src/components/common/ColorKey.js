import { StyleSheet, View } from 'react-native';

import { radii, space } from '../../theme';
import Row from './Row';
import ThemedText from './ThemedText';

/** One entry of a legend. */
const ColorKey = ({ color, label }) => (
  <Row gap={space.tiny}>
    <View style={[styles.swatch, { backgroundColor: color }]} />
    <ThemedText variant="caption" color="secondary">
      {label}
    </ThemedText>
  </Row>
);

const styles = StyleSheet.create({
  swatch: { borderRadius: radii.pill, height: 10, width: 10 },
});

export default ColorKey;
