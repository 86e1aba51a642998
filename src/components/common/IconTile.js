import { StyleSheet, View } from 'react-native';

import { palette, radii } from '../../theme';
import Icon from './Icon';

const IconTile = ({ name, size = 38, isRound = false, isDestructive = false }) => (
  <View
    style={[
      styles.tile,
      { width: size, height: size },
      isRound && styles.round,
      isDestructive && styles.destructive,
    ]}
  >
    <Icon name={name} size={Math.round(size / 2)} color={isDestructive ? 'error' : 'primary'} />
  </View>
);

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: palette.primaryTint,
    borderRadius: radii.small,
    justifyContent: 'center',
  },
  round: { borderRadius: radii.pill },
  destructive: { backgroundColor: palette.errorTint },
});

export default IconTile;
