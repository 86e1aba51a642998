import { StyleSheet, View } from 'react-native';

import { palette } from '../../theme';

/** A placeholder for one value that is loading. */
const Skeleton = ({ width, height = 16 }) => (
  <View
    accessible
    role="progressbar"
    aria-label="불러오는 중"
    style={[styles.skeleton, { width, height }]}
  />
);

const styles = StyleSheet.create({
  skeleton: { backgroundColor: palette.track, borderRadius: 6 },
});

export default Skeleton;
