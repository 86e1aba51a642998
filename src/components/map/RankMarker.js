import { StyleSheet, View } from 'react-native';

import { palette, radii } from '../../theme';
import RankBadge from '../home/RankBadge';

const RankMarker = ({ flow }) => (
  <View
    accessible
    aria-label={`${flow.rank}위 ${flow.region.nameKo}`}
    style={flow.isRing && styles.onRing}
  >
    <RankBadge rank={flow.rank} style={styles.badge} />
  </View>
);

const styles = StyleSheet.create({
  // A marker is centred on its position, so this padding moves the badge onto the ring's edge.
  onRing: { paddingLeft: 36, paddingTop: 36 },
  badge: {
    borderColor: palette.card,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    height: 26,
    width: 26,
  },
});

export default RankMarker;
