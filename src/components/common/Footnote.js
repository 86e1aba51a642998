import { StyleSheet } from 'react-native';

import { space } from '../../theme';
import ThemedText from './ThemedText';

const Footnote = ({ children }) => (
  <ThemedText variant="caption" color="secondary" style={styles.footnote}>
    {children}
  </ThemedText>
);

const styles = StyleSheet.create({
  footnote: { padding: space.tiny },
});

export default Footnote;
