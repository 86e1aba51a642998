import { StyleSheet, View } from 'react-native';

import ThemedText from '../common/ThemedText';

const KeyFigure = ({ value, caption }) => (
  <View style={styles.figure}>
    <ThemedText variant="subtitle" color="primary">
      {value}
    </ThemedText>
    <ThemedText variant="caption" color="secondary">
      {caption}
    </ThemedText>
  </View>
);

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end' },
});

export default KeyFigure;
