import { StyleSheet, View } from 'react-native';

import Row from '../common/Row';
import Skeleton from '../common/Skeleton';
import ThemedText from '../common/ThemedText';

/** Labelled values side by side. `figures` are `{label, text}`. */
const FigurePair = ({ figures, isLoading }) => (
  <Row>
    {figures.map(({ label, text }) => (
      <View key={label} accessible style={styles.figure}>
        <ThemedText variant="caption" color="secondary">
          {label}
        </ThemedText>
        {isLoading ? (
          <Skeleton width={96} height={26} />
        ) : (
          <ThemedText variant="subtitle">{text}</ThemedText>
        )}
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  figure: { flex: 1 },
});

export default FigurePair;
