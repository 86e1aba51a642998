import { StyleSheet } from 'react-native';

import { palette, radii, sizes } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color = 'heading', isOnHeader = false, ...props }) => (
  <Touchable aria-label={label} style={[styles.button, isOnHeader && styles.onHeader]} {...props}>
    <Icon name={icon} size={isOnHeader ? 20 : 24} color={isOnHeader ? 'accent' : color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  onHeader: { backgroundColor: palette.headerRaised },
});

export default IconButton;
