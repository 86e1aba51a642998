import { StyleSheet, View } from 'react-native';

import { palette } from '../../theme';

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: { backgroundColor: palette.track, height: 1 },
});

export default Divider;
